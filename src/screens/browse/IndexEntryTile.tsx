import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {INDEX_TILE_SIZE, IndexTile} from '@/components/browse/IndexTile';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {StackParamList} from '@/navigation/routeTypes';

const TABLET_TILE_SIZE = {width: 210, height: 132};

export function useMinEntryTileSize(): typeof INDEX_TILE_SIZE {
  return useScreenLayout().isTablet ? TABLET_TILE_SIZE : INDEX_TILE_SIZE;
}

export interface IndexEntry {
  name: string;
  monogram: string;
  titleCount: number;
  /** The list's heading defaults to `name`. */
  listParams: Partial<StackParamList['TitleList']>;
}

interface IndexEntryTileProps {
  entry: IndexEntry;
  width: number;
  tileIndex: number;
}

export function IndexEntryTile({
  entry: {name, monogram, titleCount, listParams},
  width,
  tileIndex,
}: IndexEntryTileProps): ReactNode {
  const {t} = useTranslation('browse');
  const navigation = useStackNavigation();
  const {isTablet} = useScreenLayout();
  const minHeight = useMinEntryTileSize().height;
  return (
    <IndexTile
      name={name}
      monogram={monogram}
      caption={t('titleCount', {count: titleCount})}
      onPress={() =>
        navigation.push('TitleList', {heading: name, ...listParams})
      }
      tileIndex={tileIndex}
      isLarge={isTablet}
      style={{width, minHeight}}
    />
  );
}
