import {BellIcon} from '@solar-icons/react-native/linear/bell';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {IconButton} from '@/components/base/IconButton';
import {StreakBadge} from '@/components/progress/StreakBadge';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {useLocalProgress} from '@/hooks/progress/useLocalProgress';
import {createThemedStyles} from '@/styles/theme';
import {radii, sizes, spacing} from '@/styles/tokens';
import type {HomeProps} from './HomeProps';

export const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

export function HomeHeader({home}: Partial<HomeProps>): ReactNode {
  const {t} = useTranslation('notifications');
  const styles = useStyles();
  const navigation = useStackNavigation();
  const progress = useLocalProgress(home?.progress);
  const unreadCount = home?.unreadNotificationCount ?? 0;
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="headline"
        allowFontScaling={false}
        style={styles.wordmark}>
        Matinê
      </AppText>
      {progress && <StreakBadge progress={progress} isCompact />}
      <View>
        <IconButton
          icon={BellIcon}
          label={t('bell', {count: unreadCount})}
          onPress={() => navigation.navigate('Notifications')}
        />
        {unreadCount > 0 && <View style={styles.unreadDot} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: HEADER_HEIGHT,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  wordmark: {flex: 1, fontSize: 25},
  unreadDot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.pink,
    pointerEvents: 'none',
  },
}));
