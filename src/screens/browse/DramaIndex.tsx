import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionHeader} from '@/components/layout/Section';
import {useIndexes, useTitleList} from '@/hooks/catalog/useBrowse';
import {useGridLayout} from '@/hooks/layout/useScreenLayout';
import type {CatalogIndexes} from '@/services/api/generated/api';
import {
  IndexEntryTile,
  useMinEntryTileSize,
  type IndexEntry,
} from './IndexEntryTile';
import {GridRow} from './IndexGrid';
import {TitleListGrid} from './TitleListGrid';

function DramaTiles({dramas}: Pick<CatalogIndexes, 'dramas'>): ReactNode {
  const {t} = useTranslation('browse');
  const {columnWidth} = useGridLayout(useMinEntryTileSize().width);
  const entries: IndexEntry[] = [
    {
      name: t('allDramas'),
      monogram: t('index.dramas').slice(0, 2),
      titleCount: dramas.titleCount,
      listParams: {type: 'drama'},
    },
    ...dramas.countries.map(({code, name, titleCount}): IndexEntry => ({
      name,
      monogram: code,
      titleCount,
      listParams: {
        heading: t('dramasByCountry', {country: name}),
        type: 'drama',
        country: code,
      },
    })),
  ];
  return (
    <GridRow>
      {entries.map((entry, tileIndex) => (
        <IndexEntryTile
          key={entry.name}
          entry={entry}
          width={columnWidth}
          tileIndex={tileIndex}
        />
      ))}
    </GridRow>
  );
}

export function DramaIndex(): ReactNode {
  const {t} = useTranslation('browse');
  const indexes = useIndexes().data;
  const query = useTitleList({type: 'drama', sort: 'popularity'});
  return (
    <TitleListGrid
      query={query}
      header={
        <>
          {indexes && <DramaTiles dramas={indexes.dramas} />}
          <SectionHeader heading={t('popularDramas')} />
        </>
      }
    />
  );
}
