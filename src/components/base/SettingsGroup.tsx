import {Children, type ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '@/styles/theme';
import {spacing} from '@/styles/tokens';
import {AppText} from './AppText';
import {Card} from './Card';

interface SettingsGroupProps {
  heading?: string;
  children: ReactNode;
}

/** A card with a divider between its rows. It includes the gutter. */
export function SettingsGroup({
  heading,
  children,
}: SettingsGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {heading !== undefined && (
        <AppText
          role="heading"
          variant="overline"
          color="secondaryText"
          style={styles.heading}>
          {heading}
        </AppText>
      )}
      <Card style={styles.card}>
        <View style={styles.rows}>
          {Children.map(
            children,
            row => row && <View style={styles.divider}>{row}</View>,
          )}
        </View>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginVertical: 12,
  },
  heading: {marginLeft: spacing.xs},
  card: {padding: 0},
  // The card clips the first row's divider.
  rows: {marginTop: -1},
  divider: {borderTopWidth: 1, borderTopColor: colors.border},
}));
