import {AltArrowRightIcon} from '@solar-icons/react-native/linear/alt-arrow-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useColors} from '@/styles/theme';
import {sizes, spacing} from '@/styles/tokens';
import {SideFades} from '../artwork/SideFades';
import {AppText} from '../base/AppText';
import {Touchable} from '../base/Touchable';

interface SectionHeaderProps {
  heading: string;
  /** A count or a credit at the right. */
  caption?: string;
  /** Adds a chevron that opens the full list. */
  onSeeAll?(): void;
}

export function SectionHeader({
  heading,
  caption,
  onSeeAll,
}: SectionHeaderProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText role="heading" variant="section" style={styles.heading}>
          {heading}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        )}
      </View>
      {onSeeAll && (
        <Touchable
          label={t('seeAll', {heading})}
          onPress={() => onSeeAll()}
          style={styles.chevron}>
          <AltArrowRightIcon size={20} color={colors.secondaryText} />
        </Touchable>
      )}
    </View>
  );
}

interface SectionProps extends SectionHeaderProps {
  /** False for content that does not scroll sideways, where the fades would only cover the page's glow. */
  hasSideFades?: boolean;
  /** Full width: content that does not scroll sideways adds the gutter itself. */
  children: ReactNode;
}

export function Section({
  hasSideFades = true,
  children,
  ...headerProps
}: SectionProps): ReactNode {
  return (
    <Animated.View entering={FadeInDown} style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
      {hasSideFades && <SideFades />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: spacing.md},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  heading: {flexGrow: 1, flexShrink: 1},
  chevron: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
