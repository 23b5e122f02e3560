import {useNavigation} from '@react-navigation/native';
import {AltArrowLeftIcon} from '@solar-icons/react-native/linear/alt-arrow-left';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {applyOpacity} from '@/styles/colorUtils';
import {useColors} from '@/styles/theme';
import {MAX_BAR_FONT_SCALE, sizes, spacing} from '@/styles/tokens';
import {AppText} from '../base/AppText';
import {GlassFill} from '../base/GlassFill';
import {IconButton} from '../base/IconButton';

interface DetailHeaderProps {
  heading?: string;
  /** Buttons at the right. */
  children?: ReactNode;
}

/** A back button and a centered heading, above the content. It includes the status bar's padding. */
export function DetailHeader({
  heading,
  children,
}: DetailHeaderProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isLargeText, topPadding} = useScreenLayout();
  return (
    <View style={[styles.header, {paddingTop: topPadding}]}>
      <IconButton
        icon={AltArrowLeftIcon}
        label={t('back')}
        onPress={() => navigation.goBack()}
      />
      {heading !== undefined && (
        <AppText
          role="heading"
          variant="section"
          align="center"
          numberOfLines={isLargeText ? 2 : 1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.heading}>
          {heading}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

interface FloatingHeaderProps extends DetailHeaderProps {
  /** From `useScrollThreshold`. */
  isScrolled: boolean;
}

/** A `DetailHeader` over artwork, whose heading and glass bar appear on scroll. */
export function FloatingHeader({
  heading,
  isScrolled,
  children,
}: FloatingHeaderProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.floating}>
      {isScrolled && (
        <Animated.View entering={FadeIn} style={StyleSheet.absoluteFill}>
          <GlassFill />
          <View
            style={[
              styles.pageTint,
              {
                backgroundColor: applyOpacity(colors.background, 0.7),
                borderColor: colors.border,
              },
            ]}
          />
        </Animated.View>
      )}
      <DetailHeader heading={isScrolled ? heading : undefined}>
        {children}
      </DetailHeader>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  heading: {flex: 1},
  actions: {flexDirection: 'row', gap: spacing.sm, minWidth: sizes.touchTarget},
  pageTint: {flex: 1, borderBottomWidth: StyleSheet.hairlineWidth},
  floating: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
});
