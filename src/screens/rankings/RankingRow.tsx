import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {RankingEntry} from '@/services/api/generated/api';
import {applyOpacity} from '@/styles/colorUtils';
import {createThemedStyles} from '@/styles/theme';
import {
  MAX_BAR_FONT_SCALE,
  MAX_FONT_SCALE,
  radii,
  type ColorName,
} from '@/styles/tokens';
import {PlayerAvatar} from './PlayerAvatar';
import {useEntryTexts} from './useEntryTexts';

interface EntryLineProps {
  entry: RankingEntry;
  caption?: string;
  color?: ColorName;
  /** Puts the points under the name. */
  isStacked?: boolean;
}

export function EntryLine({
  entry,
  caption,
  color,
  isStacked,
}: EntryLineProps): ReactNode {
  const styles = useStyles();
  const {formatNumber} = useFormatters();
  const {name, label} = useEntryTexts(entry);
  const textProps = {
    color,
    maxFontSizeMultiplier: isStacked ? MAX_FONT_SCALE : MAX_BAR_FONT_SCALE,
  };
  const points = (
    <AppText variant={isStacked ? 'caption' : 'bodyStrong'} {...textProps}>
      {formatNumber(entry.points)}
    </AppText>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={caption ? `${label}, ${caption}` : label}
      style={styles.line}>
      <AppText
        variant="bodyStrong"
        {...textProps}
        align="center"
        style={isStacked ? styles.widePosition : styles.position}>
        {formatNumber(entry.position)}
      </AppText>
      <PlayerAvatar displayName={entry.displayName} size={38} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" {...textProps} numberOfLines={1}>
          {name}
        </AppText>
        {isStacked && points}
        {caption !== undefined && (
          <AppText variant="caption" {...textProps} numberOfLines={2}>
            {caption}
          </AppText>
        )}
      </View>
      {!isStacked && points}
    </View>
  );
}

export function RankingRow({entry}: {entry: RankingEntry}): ReactNode {
  const styles = useStyles();
  const {isTablet, isLargeText} = useScreenLayout();
  return (
    <View
      style={[
        styles.row,
        isTablet && styles.tabletRow,
        entry.isCurrentUser && styles.ownRow,
      ]}>
      <EntryLine
        entry={entry}
        isStacked={isLargeText}
        color={entry.displayName === null ? 'secondaryText' : 'text'}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {marginHorizontal: 12, borderRadius: radii.card},
  tabletRow: {marginTop: 6, backgroundColor: colors.surface},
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
  widePosition: {minWidth: 42},
  texts: {flex: 1},
}));
