import {HeartIcon} from '@solar-icons/react-native/bold/heart';
import {StarIcon} from '@solar-icons/react-native/bold/star';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {TouchableCard} from '@/components/base/Card';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {LibraryList, Profile} from '@/services/api/generated/api';
import {useColors} from '@/styles/theme';
import {PosterFan} from './PosterFan';

interface LibraryTileProps {
  list: LibraryList;
  count: number;
  icon?: ReactNode;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function LibraryTile({
  list,
  count,
  icon,
  style,
  children,
}: LibraryTileProps): ReactNode {
  const {t} = useTranslation('profile');
  const navigation = useStackNavigation();
  const {isTablet} = useScreenLayout();
  const formattedCount = useFormatters().formatNumber(count);
  const unit = t(`unit.${list}`, {count});
  return (
    <TouchableCard
      label={`${formattedCount} ${unit}`}
      onPress={() => navigation.navigate('Library', {list})}
      style={style}>
      <View style={styles.countRow}>
        <AppText
          variant={isTablet || list === 'watched' ? 'display' : 'headline'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.count}>
          {formattedCount}
        </AppText>
        {icon}
      </View>
      <AppText
        variant={isTablet ? 'body' : 'caption'}
        color="secondaryText"
        numberOfLines={1}
        adjustsFontSizeToFit>
        {unit}
      </AppText>
      {children}
    </TouchableCard>
  );
}

export function LibraryTiles({
  profile: {watched, favorites, ratings},
}: {
  profile: Profile;
}): ReactNode {
  const colors = useColors();
  const iconSize = useScreenLayout().isTablet ? 36 : 26;
  return (
    <View style={styles.tiles}>
      <View style={styles.wideColumn}>
        <LibraryTile
          list="watched"
          count={watched.count}
          style={styles.largeTile}>
          <PosterFan titles={watched.recentItems.map(item => item.title)} />
        </LibraryTile>
      </View>
      <View style={styles.narrowColumn}>
        <LibraryTile
          list="favorites"
          count={favorites.count}
          icon={<HeartIcon size={iconSize} color={colors.pink} />}
          style={styles.smallTile}
        />
        <LibraryTile
          list="ratings"
          count={ratings.count}
          icon={<StarIcon size={iconSize} color={colors.amber} />}
          style={styles.smallTile}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', gap: 10},
  wideColumn: {flex: 5},
  narrowColumn: {flex: 4, gap: 10},
  largeTile: {flexGrow: 1, paddingTop: 12, paddingBottom: 0},
  smallTile: {flexGrow: 1, justifyContent: 'center', paddingVertical: 12},
  countRow: {flexDirection: 'row', alignItems: 'center'},
  count: {flex: 1},
});
