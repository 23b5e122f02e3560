import {CheckCircleIcon} from '@solar-icons/react-native/bold/check-circle';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TintFill} from '@/components/artwork/TintFill';
import {AppText} from '@/components/base/AppText';
import {Touchable} from '@/components/base/Touchable';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii} from '@/styles/tokens';
import type {QuizScope} from './MatchSetup';
import {useAvailableCountFormatter} from './useAvailableCountFormatter';

export interface ScopeOption {
  scope: QuizScope;
  name: string;
  /** Two characters drawn faintly behind the name. */
  watermark: string;
  questionCount: number;
}

interface ScopeTileProps {
  option: ScopeOption;
  isSelected: boolean;
  onPress(): void;
}

export function ScopeTile({
  option: {name, watermark, questionCount},
  isSelected,
  onPress,
}: ScopeTileProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatAvailableCount = useAvailableCountFormatter();
  const caption = formatAvailableCount(questionCount);
  return (
    <Touchable
      label={`${name}, ${caption}`}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}>
      <TintFill seed={name} />
      <AppText
        aria-hidden
        variant="display"
        color="onColor"
        allowFontScaling={false}
        style={styles.watermark}>
        {watermark}
      </AppText>
      <AppText variant="bodyStrong" color="onColor">
        {name}
      </AppText>
      <AppText variant="caption" color="onColor">
        {caption}
      </AppText>
      {isSelected && (
        <View style={[StyleSheet.absoluteFill, styles.selection]}>
          <CheckCircleIcon size={22} color={colors.onColor} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    minWidth: 132,
    minHeight: 80,
    justifyContent: 'flex-end',
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  watermark: {
    position: 'absolute',
    top: -8,
    right: -2,
    fontSize: 68,
    lineHeight: 76,
    opacity: 0.1,
    textTransform: 'uppercase',
  },
  selection: {
    alignItems: 'flex-end',
    padding: 6,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.text,
  },
}));
