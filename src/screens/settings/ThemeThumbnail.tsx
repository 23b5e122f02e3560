import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Gradient} from '@/components/base/Gradient';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';

/** A miniature page in the colors of the nearest `ThemeContext`. */
export function ThemeThumbnail(): ReactNode {
  const styles = useStyles();
  const {violet, pink, blue} = useColors();
  return (
    <View style={styles.page}>
      <View style={styles.heading} />
      <View style={styles.posters}>
        {[violet, pink, blue].map(backgroundColor => (
          <View
            key={backgroundColor}
            style={[styles.poster, {backgroundColor}]}
          />
        ))}
      </View>
      <Gradient style={styles.button} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: {
    aspectRatio: 1.15,
    gap: 6,
    padding: 10,
    backgroundColor: colors.background,
  },
  heading: {
    width: '70%',
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  posters: {flex: 1, flexDirection: 'row', gap: spacing.xs},
  poster: {flex: 1, borderRadius: 5},
  button: {height: 9, borderRadius: radii.pill, overflow: 'hidden'},
}));
