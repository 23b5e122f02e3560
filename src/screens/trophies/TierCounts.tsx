import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/base/AppText';
import {Card} from '@/components/base/Card';
import {Touchable} from '@/components/base/Touchable';
import {TrophyBadge} from '@/components/progress/TrophyBadge';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {TrophyTier, TrophyTierCount} from '@/services/api/generated/api';
import {createThemedStyles} from '@/styles/theme';
import {MAX_BAR_FONT_SCALE, spacing} from '@/styles/tokens';
import {playSelectionHaptic} from '@/utils/haptics';

interface TierCountsProps {
  counts: TrophyTierCount[];
  selectedTier: TrophyTier | undefined;
  onSelect(tier: TrophyTier | undefined): void;
}

export function TierCounts({
  counts,
  selectedTier,
  onSelect,
}: TierCountsProps): ReactNode {
  const {t} = useTranslation('trophies');
  const styles = useStyles();
  const {isTablet} = useScreenLayout();

  function toggleTier(tier: TrophyTier): void {
    playSelectionHaptic();
    onSelect(tier === selectedTier ? undefined : tier);
  }

  return (
    <Card style={styles.card}>
      {counts.map(({tier, unlockedCount, totalCount}) => (
        <Touchable
          key={tier}
          role="checkbox"
          aria-checked={tier === selectedTier}
          label={`${t(`tier.${tier}`)}: ${t('progress', {value: unlockedCount, threshold: totalCount})}`}
          onPress={() => toggleTier(tier)}
          style={[styles.tier, tier === selectedTier && styles.selectedTier]}>
          <TrophyBadge
            icon="cup"
            tier={tier}
            isUnlocked
            size={isTablet ? 64 : 44}
          />
          <AppText
            variant="headline"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {unlockedCount}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t(`tier.${tier}`)}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    marginHorizontal: spacing.gutter,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    padding: 5,
  },
  tier: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 9,
    borderRadius: 15,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  selectedTier: {
    borderColor: colors.text,
    backgroundColor: colors.raisedSurface,
  },
}));
