import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IndexTile} from '@/components/browse/IndexTile';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {StackParamList} from '@/navigation/routeTypes';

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
  return (
    <IndexTile
      name={name}
      monogram={monogram}
      caption={t('titleCount', {count: titleCount})}
      onPress={() =>
        navigation.push('TitleList', {heading: name, ...listParams})
      }
      tileIndex={tileIndex}
      style={{width}}
    />
  );
}
