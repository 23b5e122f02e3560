import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {usePosterGridLayout} from '@/components/titles/PosterGrid';
import type {TitleSummary} from '@/services/api/generated/api';
import {createThemedStyles} from '@/styles/theme';
import {spacing} from '@/styles/tokens';

/** A line over a grid row that names the year at the row's start and wherever it changes. */
export function YearAxis({rowTitles}: {rowTitles: TitleSummary[]}): ReactNode {
  const {t} = useTranslation('person');
  const styles = useStyles();
  const {columnWidth} = usePosterGridLayout();
  return (
    <View aria-hidden style={styles.axis}>
      {rowTitles.map(({year}, columnIndex) => (
        <View key={columnIndex} style={[styles.segment, {width: columnWidth}]}>
          {year === rowTitles[columnIndex - 1]?.year ? (
            <View style={[styles.line, styles.continuedLine]} />
          ) : (
            <>
              <AppText variant="bodyStrong" color="accent" numberOfLines={1}>
                {year ?? t('undated')}
              </AppText>
              <View style={styles.line} />
            </>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  axis: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
  },
  segment: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  line: {flex: 1, height: 2, backgroundColor: colors.border},
  continuedLine: {marginLeft: -spacing.sm},
}));
