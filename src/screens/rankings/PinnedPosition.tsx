import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {Gradient} from '@/components/base/Gradient';
import type {PinnedRankingEntry} from '@/services/api/generated/api';
import {MAX_BAR_FONT_SCALE, radii, spacing} from '@/styles/tokens';
import {EntryLine} from './RankingRow';

export function PinnedPosition({
  entry,
}: {
  entry: PinnedRankingEntry;
}): ReactNode {
  const {t} = useTranslation('rankings');
  const {nextPosition: position, pointsToNextPosition: count} = entry;
  return (
    <View style={styles.bar}>
      <Gradient style={StyleSheet.absoluteFill} />
      <EntryLine
        entry={entry}
        color="onColor"
        caption={
          position === null || count === null
            ? t('leading')
            : t('pointsToNextPosition', {count, position})
        }
      />
    </View>
  );
}

/** Replaces the pinned position while the user has no points in the period. */
export function PlayInvitation({onPlay}: {onPlay(): void}): ReactNode {
  const {t} = useTranslation('rankings');
  return (
    <View style={[styles.bar, styles.invitation]}>
      <Gradient style={StyleSheet.absoluteFill} />
      <View style={styles.texts}>
        <AppText
          variant="bodyStrong"
          color="onColor"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('unranked.heading')}
        </AppText>
        <AppText
          variant="caption"
          color="onColor"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('unranked.caption')}
        </AppText>
      </View>
      <Button label={t('play')} variant="white" isCompact onPress={onPlay} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {paddingVertical: 2, borderRadius: radii.card, overflow: 'hidden'},
  invitation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingLeft: spacing.md,
    paddingRight: 10,
  },
  texts: {flex: 1},
});
