import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useGridLayout, useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {spacing} from '@/styles/tokens';
import {AppText} from '../base/AppText';
import {TouchableCard} from '../base/Card';
import {StaticProgressBar} from '../base/ProgressBar';
import {HorizontalList} from '../layout/HorizontalList';
import {isTrophyUnlocked, type DisplayedTrophy} from './displayedTrophy';
import {TrophyBadge} from './TrophyBadge';

const MIN_CARD_WIDTH = {phone: 104, tablet: 128, largeText: 220};
/** Leaves part of the next card visible. */
const CAROUSEL_WIDTH_RATIO = 0.96;

export function useTrophyGridLayout(): ReturnType<typeof useGridLayout> {
  const {isTablet, isLargeText} = useScreenLayout();
  const minWidth = MIN_CARD_WIDTH[isTablet ? 'tablet' : 'phone'];
  return useGridLayout(isLargeText ? MIN_CARD_WIDTH.largeText : minWidth);
}

function formatStatus(
  t: TFunction<'trophies'>,
  trophy: DisplayedTrophy,
): string {
  if (isTrophyUnlocked(trophy)) {
    return t('unlocked');
  }
  return trophy.progress
    ? t('progress', {...trophy.progress})
    : t('secret.label');
}

interface TrophyCardProps {
  trophy: DisplayedTrophy;
  width: number;
  onSelect(trophy: DisplayedTrophy): void;
}

export function TrophyCard({
  trophy,
  width,
  onSelect,
}: TrophyCardProps): ReactNode {
  const {t} = useTranslation('trophies');
  const {isTablet, isLargeText} = useScreenLayout();
  const align = isLargeText ? 'left' : 'center';
  const {icon, tier, progress} = trophy;
  const isUnlocked = isTrophyUnlocked(trophy);
  const name = trophy.name ?? t('secret.name');
  const tierName = t(`tier.${tier}`);
  const status = formatStatus(t, trophy);
  return (
    <TouchableCard
      label={`${name}, ${tierName}, ${status}`}
      onPress={() => onSelect(trophy)}
      style={[
        styles.card,
        isTablet && styles.tabletCard,
        isLargeText && styles.horizontalCard,
        {width},
      ]}>
      <TrophyBadge
        icon={icon}
        tier={tier}
        isUnlocked={isUnlocked}
        size={isTablet ? 76 : 62}
      />
      <View style={styles.details}>
        <View style={styles.name}>
          <AppText variant="captionStrong" align={align} numberOfLines={3}>
            {name}
          </AppText>
        </View>
        <AppText variant="caption" color="secondaryText" align={align}>
          {isUnlocked ? tierName : status}
        </AppText>
        <View style={[styles.progress, !isLargeText && styles.insetProgress]}>
          {!isUnlocked && progress && (
            <StaticProgressBar
              fraction={progress.value / progress.threshold}
              height={5}
            />
          )}
        </View>
      </View>
    </TouchableCard>
  );
}

interface TrophyCarouselProps extends Pick<TrophyCardProps, 'onSelect'> {
  trophies: DisplayedTrophy[];
}

export function TrophyCarousel({
  trophies,
  onSelect,
}: TrophyCarouselProps): ReactNode {
  const {columnWidth} = useTrophyGridLayout();
  return (
    <HorizontalList
      data={trophies}
      keyExtractor={trophy => trophy.id}
      renderItem={({item}) => (
        <TrophyCard
          trophy={item}
          width={columnWidth * CAROUSEL_WIDTH_RATIO}
          onSelect={onSelect}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: 12,
  },
  tabletCard: {paddingHorizontal: spacing.sm},
  horizontalCard: {flexDirection: 'row', gap: 12, paddingHorizontal: 12},
  details: {flexGrow: 1, flexShrink: 1, alignSelf: 'stretch'},
  name: {flexGrow: 1, justifyContent: 'center'},
  progress: {height: 5, marginTop: 6},
  insetProgress: {marginHorizontal: 6},
});
