import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useGridLayout} from '@/hooks/layout/useScreenLayout';
import {spacing} from '@/styles/tokens';
import {AppText} from '../base/AppText';
import {TouchableCard} from '../base/Card';
import {StaticProgressBar} from '../base/ProgressBar';
import {HorizontalList} from '../layout/HorizontalList';
import {isTrophyUnlocked, type DisplayedTrophy} from './displayedTrophy';
import {TrophyBadge} from './TrophyBadge';

export const MIN_TROPHY_CARD_WIDTH = 104;
/** Leaves part of the next card visible. */
const CAROUSEL_WIDTH_RATIO = 0.96;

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
  const {icon, tier, progress} = trophy;
  const isUnlocked = isTrophyUnlocked(trophy);
  const name = trophy.name ?? t('secret.name');
  const tierName = t(`tier.${tier}`);
  const status = formatStatus(t, trophy);
  return (
    <TouchableCard
      label={`${name}, ${tierName}, ${status}`}
      onPress={() => onSelect(trophy)}
      style={[styles.card, {width}]}>
      <TrophyBadge icon={icon} tier={tier} isUnlocked={isUnlocked} size={62} />
      <View style={styles.name}>
        <AppText variant="captionStrong" align="center" numberOfLines={3}>
          {name}
        </AppText>
      </View>
      <AppText variant="caption" color="secondaryText" align="center">
        {isUnlocked ? tierName : status}
      </AppText>
      <View style={styles.progress}>
        {!isUnlocked && progress && (
          <StaticProgressBar
            fraction={progress.value / progress.threshold}
            height={5}
          />
        )}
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
  const {columnWidth} = useGridLayout(MIN_TROPHY_CARD_WIDTH);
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
    paddingHorizontal: spacing.xs,
    paddingVertical: 12,
  },
  name: {
    flexGrow: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginTop: spacing.sm,
  },
  progress: {
    alignSelf: 'stretch',
    height: 5,
    marginTop: 6,
    marginHorizontal: 6,
  },
});
