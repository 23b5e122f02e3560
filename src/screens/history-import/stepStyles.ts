import {StyleSheet} from 'react-native';
import {sizes, spacing} from '@/styles/tokens';

export const stepStyles = StyleSheet.create({
  column: {gap: 12, paddingHorizontal: spacing.gutter},
  centeredColumn: {
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 12,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    paddingHorizontal: spacing.gutter,
  },
});
