import {CheckCircleIcon} from '@solar-icons/react-native/bold/check-circle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CustomMatchMode} from '@/services/api/generated/api';
import {createThemedStyles, useColors} from '@/styles/theme';
import {playSelectionHaptic} from '@/utils/haptics';
import {ModeTile} from '../ModeTile';

const MODES: CustomMatchMode[] = ['competitive', 'practice'];

interface ModeSelectorProps {
  selectedMode: CustomMatchMode;
  onSelect(mode: CustomMatchMode): void;
}

export function ModeSelector({
  selectedMode,
  onSelect,
}: ModeSelectorProps): ReactNode {
  const {t} = useTranslation('quiz');
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" style={styles.row}>
      {MODES.map(mode => {
        const heading = t(`mode.${mode}`);
        const caption = t(`builder.modeCaption.${mode}`);
        const isSelected = mode === selectedMode;
        return (
          <ModeTile
            key={mode}
            mode={mode}
            label={`${heading}, ${caption}`}
            heading={heading}
            caption={caption}
            role="radio"
            aria-checked={isSelected}
            badge={
              isSelected && <CheckCircleIcon size={24} color={colors.text} />
            }
            onPress={() => {
              playSelectionHaptic();
              onSelect(mode);
            }}
            style={[styles.tile, isSelected && styles.selectedTile]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  tile: {borderWidth: 2},
  selectedTile: {borderColor: colors.text},
}));
