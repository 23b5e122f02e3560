import type {TextStyle} from 'react-native';
import {createThemedStyles} from '@/styles/theme';
import {fonts, radii, spacing, typography} from '@/styles/tokens';

export const useMarkdownStyles = createThemedStyles(colors => {
  // Each weight of Inter is a font family, so the library's `fontWeight` must be unset.
  const text: TextStyle = {
    ...typography.article,
    color: colors.text,
    fontWeight: undefined,
  };
  const heading: TextStyle = {
    ...text,
    ...typography.headline,
    marginTop: spacing.lg,
    marginBottom: 0,
    paddingBottom: 0,
    borderBottomWidth: 0,
  };
  const subheading = {...heading, ...typography.section};
  return {
    text,
    li: {...text, marginBottom: spacing.xs},
    em: text,
    strikethrough: text,
    codeText: text,
    strong: {...text, fontFamily: fonts.semiBold},
    // Emphasis inside a link inherits the color that `StoryRenderer` gives the link.
    link: {...text, color: undefined, fontStyle: undefined},
    h1: heading,
    h2: heading,
    h3: subheading,
    h4: subheading,
    h5: subheading,
    h6: subheading,
    blockquote: {
      marginVertical: spacing.sm,
      paddingLeft: spacing.md,
      borderLeftWidth: 3,
      borderLeftColor: colors.violet,
      opacity: 1,
    },
    codespan: {...text, backgroundColor: colors.raisedSurface},
    code: {borderRadius: radii.poster, backgroundColor: colors.raisedSurface},
    hr: {marginVertical: spacing.md, borderBottomColor: colors.border},
    table: {borderColor: colors.border},
  };
});
