import type {ComponentRef, ReactNode, Ref} from 'react';
import {ScrollView, View} from 'react-native';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii, sizes, spacing} from '@/styles/tokens';
import {AppText} from './AppText';
import type {IconComponent} from './IconComponent';
import {Touchable} from './Touchable';

interface ChipProps {
  text: string;
  /** What a screen reader announces, when `text` is not enough. */
  label?: string;
  isSelected: boolean;
  /** `radio` chooses one of several; `button` opens or clears something. */
  role?: 'radio' | 'button';
  trailingIcon?: IconComponent;
  onPress(): void;
}

export function Chip({
  text,
  label = text,
  isSelected,
  role = 'radio',
  trailingIcon: Icon,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText variant="captionStrong" color={color}>
          {text}
        </AppText>
        {Icon && <Icon size={16} color={colors[color]} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  ref?: Ref<ComponentRef<typeof ScrollView>>;
  children: ReactNode;
}

/** A full-width row of chips that scrolls sideways. */
export function ChipRow({ref, children}: ChipRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexGrow: 0, flexShrink: 0},
  rowContent: {paddingHorizontal: spacing.gutter, gap: spacing.sm},
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface,
  },
  selectedChip: {borderColor: colors.text, backgroundColor: colors.text},
}));
