import {MagnifierIcon} from '@solar-icons/react-native/linear/magnifier';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {TouchableCard} from '@/components/base/Card';
import {useColors} from '@/styles/theme';
import {radii, sizes, spacing} from '@/styles/tokens';

interface SearchPillProps {
  label: string;
  onPress(): void;
}

/** A button in the shape of a search field. A real field this low on the page would put its results under the keyboard. */
export function SearchPill({label, onPress}: SearchPillProps): ReactNode {
  const colors = useColors();
  return (
    <TouchableCard label={label} onPress={onPress} style={styles.pill}>
      <MagnifierIcon size={20} color={colors.secondaryText} />
      <AppText color="secondaryText" style={styles.label}>
        {label}
      </AppText>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
  label: {flex: 1},
});
