import {ImportIcon} from '@solar-icons/react-native/bold/import';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, useColors} from '@/styles/theme';
import {IconBadge} from './IconBadge';
import {LIST_APPEARANCE} from './listAppearance';

interface ListTileProps {
  list: keyof typeof LIST_APPEARANCE;
  /** The signed number of tiles from the center. */
  offset: number;
}

function ListTile({list, offset}: ListTileProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const {icon: Icon, iconColor} = LIST_APPEARANCE[list];
  const transform = [
    {translateY: 6 + 4 * offset ** 2},
    {rotate: `${7 * offset}deg`},
  ];
  return (
    <View style={[styles.tile, {transform}]}>
      <Icon size={22} color={colors[iconColor]} />
    </View>
  );
}

export function ImportIllustration(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      <ListTile list="watched" offset={-2} />
      <ListTile list="ratings" offset={-1} />
      <IconBadge icon={ImportIcon} />
      <ListTile list="watchlist" offset={1} />
      <ListTile list="favorites" offset={2} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, marginBottom: 6},
  tile: {
    padding: 10,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
