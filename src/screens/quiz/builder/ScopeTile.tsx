import {CheckCircleIcon} from '@solar-icons/react-native/bold/check-circle';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IndexTile} from '@/components/browse/IndexTile';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii} from '@/styles/tokens';
import type {QuizScope} from './MatchSetup';
import {useAvailableCountFormatter} from './useAvailableCountFormatter';

export interface ScopeOption {
  scope: QuizScope;
  name: string;
  monogram: string;
  questionCount: number;
}

interface ScopeTileProps {
  option: ScopeOption;
  tileIndex: number;
  isSelected: boolean;
  onPress(): void;
}

export function ScopeTile({
  option: {name, monogram, questionCount},
  tileIndex,
  isSelected,
  onPress,
}: ScopeTileProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const {isTablet, isLargeText} = useScreenLayout();
  const formatAvailableCount = useAvailableCountFormatter();

  return (
    <IndexTile
      name={name}
      caption={formatAvailableCount(questionCount)}
      monogram={monogram}
      tileIndex={tileIndex}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        isTablet && styles.tabletTile,
        isLargeText && styles.largeTextTile,
      ]}>
      {isSelected && (
        <View style={[StyleSheet.absoluteFill, styles.selection]}>
          <CheckCircleIcon size={22} color={colors.text} />
        </View>
      )}
    </IndexTile>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {minWidth: 132, minHeight: 80},
  tabletTile: {minHeight: 96},
  // Keeps the name clear of the check mark.
  largeTextTile: {paddingRight: 36},
  selection: {
    alignItems: 'flex-end',
    padding: 6,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.text,
  },
}));
