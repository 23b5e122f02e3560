import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Avatar} from '@/components/base/Avatar';
import {Card} from '@/components/base/Card';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import type {RankingEntry, RankingStrip} from '@/services/api/generated/api';
import {createThemedStyles} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';
import {useMatchLayout} from './useMatchLayout';

/** The strip is pinned, so larger text would take the question's room. */
const MAX_FONT_SCALE = 1.2;

function RankedPlayer({entry}: {entry: RankingEntry}): ReactNode {
  const {t} = useTranslation('quiz');
  const styles = useStyles();
  const {formatNumber} = useFormatters();
  const {size, isCompact} = useMatchLayout();
  const name = entry.displayName ?? t('ranking.anonymous');
  const position = t('position', {position: entry.position});
  const positionAndName = `${position} ${entry.isCurrentUser ? t('ranking.you') : name}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`${positionAndName}, ${t('match.points', {points: entry.points})}`}
      style={styles.row}>
      <Avatar name={name} size={isCompact ? 26 : 32} />
      <View>
        <AppText
          variant="captionStrong"
          color={entry.isCurrentUser ? 'accent' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={1}
          style={styles.name}>
          {entry.isCurrentUser || size === 'tablet'
            ? positionAndName
            : position}
        </AppText>
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatNumber(entry.points)}
        </AppText>
      </View>
    </View>
  );
}

export function LiveRanking({
  strip: {above, currentUser, below},
}: {
  strip: RankingStrip;
}): ReactNode {
  const {t} = useTranslation('quiz');
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.liveDot} />
        <AppText
          variant="overline"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('ranking.heading')}
        </AppText>
      </View>
      <View style={styles.players}>
        {[above, currentUser, below].map(
          entry => entry && <RankedPlayer key={entry.id} entry={entry} />,
        )}
        {currentUser === null && (
          <AppText
            variant="captionStrong"
            color="accent"
            align={above ? 'right' : 'left'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.unranked}>
            {t('ranking.unranked')}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: 6,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  name: {maxWidth: 170},
  liveDot: {
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  players: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  unranked: {flex: 1},
}));
