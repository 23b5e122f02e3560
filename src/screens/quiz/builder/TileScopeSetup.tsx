import {useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {MIN_QUESTION_COUNT} from '@/services/quiz/questionCountLimits';
import {spacing} from '@/styles/tokens';
import {playSelectionHaptic} from '@/utils/haptics';
import {splitIntoRows} from '@/utils/splitIntoRows';
import {useMatchLayout} from '../match/useMatchLayout';
import {MatchSetup, type MatchSettingsProps} from './MatchSetup';
import {ScopeTile, type ScopeOption} from './ScopeTile';

const TABLET_COLUMN_COUNT = 4;

interface TileScopeSetupProps extends MatchSettingsProps {
  options: ScopeOption[];
}

/** The tiles scroll sideways, so that the count and the mode stay in view. */
export function TileScopeSetup({
  options,
  ...settingsProps
}: TileScopeSetupProps): ReactNode {
  const {isTablet} = useScreenLayout();
  const phoneRowCount = useMatchLayout().isCompact ? 1 : 3;
  const tilesPerColumn = isTablet
    ? Math.max(phoneRowCount, Math.ceil(options.length / TABLET_COLUMN_COUNT))
    : phoneRowCount;
  const [selectedName, setSelectedName] = useState<string>();
  const selected =
    options.find(({name}) => name === selectedName) ??
    options.find(({questionCount}) => questionCount >= MIN_QUESTION_COUNT);

  return (
    <MatchSetup
      scope={selected?.scope}
      availableCount={selected?.questionCount ?? 0}
      {...settingsProps}>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        style={styles.tiles}
        contentContainerStyle={styles.columns}>
        {splitIntoRows(options, tilesPerColumn).map((column, columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            {column.map(option => (
              <ScopeTile
                key={option.name}
                option={option}
                tileIndex={options.indexOf(option)}
                isSelected={option === selected}
                onPress={() => {
                  playSelectionHaptic();
                  setSelectedName(option.name);
                }}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </MatchSetup>
  );
}

const styles = StyleSheet.create({
  tiles: {flexGrow: 0, flexShrink: 0},
  columns: {flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter},
  column: {flexGrow: 1, gap: spacing.sm},
});
