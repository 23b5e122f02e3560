import {createThemedStyles} from '@/styles/theme';
import {fonts, radii, spacing, typography} from '@/styles/tokens';

const BLOCK_MARGINS = {marginTop: spacing.sm, marginBottom: spacing.sm};

export const useMarkdownStyles = createThemedStyles(colors => ({
  text: {...typography.article, color: colors.text},
  paragraph: {...typography.article, ...BLOCK_MARGINS},
  listOrdered: {marginBottom: 0},
  listUnordered: {marginBottom: 0},
  listItem: {marginLeft: spacing.xs, marginBottom: spacing.xs},
  blockquote: {
    ...BLOCK_MARGINS,
    // The library removes the bottom margin of a quote's last paragraph.
    paddingBottom: spacing.sm,
    borderLeftColor: colors.violet,
  },
  codeInline: {backgroundColor: colors.raisedSurface},
  codeBlock: {
    ...BLOCK_MARGINS,
    borderRadius: radii.poster,
    backgroundColor: colors.raisedSurface,
  },
  thematicBreak: {backgroundColor: colors.border},
  table: {...BLOCK_MARGINS, borderColor: colors.border},
  tableHeader: {backgroundColor: colors.raisedSurface},
  // Each weight of Inter is a font family, so the library's `fontWeight` must be unset.
  tableHeaderText: {fontFamily: fonts.semiBold, fontWeight: undefined},
  tableCellDivider: {borderRightColor: colors.border},
  tableRowDivider: {borderBottomColor: colors.border},
}));
