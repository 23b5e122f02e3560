import type {ReactNode} from 'react';
import {useIndexes} from '@/hooks/catalog/useBrowse';
import {useFormatDecade} from '@/hooks/formatting/useFormatDecade';
import {
  IndexEntryTile,
  useMinEntryTileSize,
  type IndexEntry,
} from './IndexEntryTile';
import {IndexGrid} from './IndexGrid';

type Facet = 'genres' | 'decades' | 'countries';

export function FacetIndex({facet}: {facet: Facet}): ReactNode {
  const query = useIndexes();
  const formatDecade = useFormatDecade();
  const minTileSize = useMinEntryTileSize();
  const {genres = [], decades = [], countries = []} = query.data ?? {};
  const entries: Record<Facet, IndexEntry[]> = {
    genres: genres.map(({id, name, titleCount}) => ({
      name,
      monogram: name.slice(0, 2),
      titleCount,
      listParams: {genre: id},
    })),
    decades: decades.map(({decade, titleCount}) => ({
      name: formatDecade(decade),
      monogram: String(decade).slice(-2),
      titleCount,
      listParams: {decade},
    })),
    countries: countries.map(({code, name, titleCount}) => ({
      name,
      monogram: code,
      titleCount,
      listParams: {country: code},
    })),
  };
  return (
    <IndexGrid
      key={facet}
      query={query}
      items={entries[facet]}
      minCellSize={minTileSize}
      renderCell={(entry, width, tileIndex) => (
        <IndexEntryTile entry={entry} width={width} tileIndex={tileIndex} />
      )}
    />
  );
}
