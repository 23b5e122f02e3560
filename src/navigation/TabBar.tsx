import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {BookmarkIcon as BookmarkBoldIcon} from '@solar-icons/react-native/bold/bookmark';
import {GamepadIcon as GamepadBoldIcon} from '@solar-icons/react-native/bold/gamepad';
import {Home2Icon as HomeBoldIcon} from '@solar-icons/react-native/bold/home-2';
import {MagnifierIcon as MagnifierBoldIcon} from '@solar-icons/react-native/bold/magnifier';
import {UserRoundedIcon as UserBoldIcon} from '@solar-icons/react-native/bold/user-rounded';
import {BookmarkIcon} from '@solar-icons/react-native/linear/bookmark';
import {GamepadIcon} from '@solar-icons/react-native/linear/gamepad';
import {Home2Icon} from '@solar-icons/react-native/linear/home-2';
import {MagnifierIcon} from '@solar-icons/react-native/linear/magnifier';
import {UserRoundedIcon} from '@solar-icons/react-native/linear/user-rounded';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {GlassFill} from '@/components/base/GlassFill';
import {Touchable} from '@/components/base/Touchable';
import {useIsKeyboardVisible} from '@/hooks/device/useIsKeyboardVisible';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii, sizes} from '@/styles/tokens';
import {FULL_SCREEN_ROUTES} from './routeRules';
import type {TabName} from './routeTypes';

const TAB_ICONS = {
  HomeTab: {inactive: Home2Icon, active: HomeBoldIcon},
  SearchTab: {inactive: MagnifierIcon, active: MagnifierBoldIcon},
  PlayTab: {inactive: GamepadIcon, active: GamepadBoldIcon},
  WatchlistTab: {inactive: BookmarkIcon, active: BookmarkBoldIcon},
  ProfileTab: {inactive: UserRoundedIcon, active: UserBoldIcon},
};

interface TabButtonProps {
  tabName: TabName;
  isActive: boolean;
  onPress(): void;
}

function TabButton({tabName, isActive, onPress}: TabButtonProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const label = t(`tabs.${tabName}`);
  const color = isActive ? 'text' : 'secondaryText';
  const Icon = TAB_ICONS[tabName][isActive ? 'active' : 'inactive'];
  return (
    <Touchable
      label={label}
      role="tab"
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}>
      <Icon size={24} color={colors[color]} />
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({state, navigation}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const {bottomPadding} = useScreenLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const activeTab = state.routes[state.index];
  const focusedRouteName = activeTab && getFocusedRouteNameFromRoute(activeTab);
  if (isKeyboardVisible || FULL_SCREEN_ROUTES.has(focusedRouteName ?? '')) {
    return null;
  }
  return (
    <View style={[styles.container, {bottom: bottomPadding}]}>
      <View role="tablist" style={styles.pill}>
        <GlassFill />
        {state.routes.map(tab => (
          <TabButton
            key={tab.key}
            tabName={tab.name as TabName}
            isActive={tab === activeTab}
            onPress={() => {
              // The active tab's stack listens for this event and returns to its first screen.
              navigation.emit({
                type: 'tabPress',
                target: tab.key,
                canPreventDefault: true,
              });
              if (tab !== activeTab) {
                navigation.navigate(tab.name);
              }
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: 20,
    right: 20,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    height: sizes.tabBar,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  tab: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1},
}));
