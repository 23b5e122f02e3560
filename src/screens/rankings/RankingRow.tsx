import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import type {RankingEntry} from '@/services/api/generated/api';
import {applyOpacity} from '@/styles/colorUtils';
import {createThemedStyles} from '@/styles/theme';
import {radii, type ColorName} from '@/styles/tokens';
import {PlayerAvatar} from './PlayerAvatar';
import {useEntryTexts} from './useEntryTexts';

interface EntryLineProps {
  entry: RankingEntry;
  caption?: string;
  color?: ColorName;
}

export function EntryLine({entry, caption, color}: EntryLineProps): ReactNode {
  const styles = useStyles();
  const {formatNumber} = useFormatters();
  const {name, label} = useEntryTexts(entry);
  return (
    <View
      accessible
      role="group"
      aria-label={caption ? `${label}, ${caption}` : label}
      style={styles.line}>
      <AppText
        variant="bodyStrong"
        color={color}
        align="center"
        style={styles.position}>
        {formatNumber(entry.position)}
      </AppText>
      <PlayerAvatar displayName={entry.displayName} size={38} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={color} numberOfLines={1}>
          {name}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color={color} numberOfLines={2}>
            {caption}
          </AppText>
        )}
      </View>
      <AppText variant="bodyStrong" color={color}>
        {formatNumber(entry.points)}
      </AppText>
    </View>
  );
}

export function RankingRow({entry}: {entry: RankingEntry}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, entry.isCurrentUser && styles.ownRow]}>
      <EntryLine
        entry={entry}
        color={entry.displayName === null ? 'secondaryText' : 'text'}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {marginHorizontal: 12, borderRadius: radii.card},
  ownRow: {backgroundColor: applyOpacity(colors.violet, 0.2)},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 9,
    paddingLeft: 12,
    paddingRight: 14,
  },
  position: {minWidth: 30},
  texts: {flex: 1},
}));
