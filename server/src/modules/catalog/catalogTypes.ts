import type {LocalizedText} from '../../i18n/locale.js';
import type {IsoDate} from '../../time/brazilDate.js';

// The shapes of the catalog tables' JSON columns.

export interface Video {
  youtubeKey: string;
  name: string;
  type: 'trailer' | 'teaser' | 'clip' | 'behindTheScenes';
  /** ISO 639-1. */
  language: string;
}

export interface Episode {
  episodeNumber: number;
  /** Null when every language has only a placeholder such as "Episode 1". */
  name: LocalizedText | null;
  synopsis: LocalizedText | null;
  airDate: IsoDate | null;
  runtimeMinutes: number | null;
  stillPath: string | null;
}

export interface Award {
  /** The Wikidata item, such as `Q102427`. */
  awardId: string;
  name: LocalizedText;
  year: number | null;
  outcome: 'won' | 'nominated';
}

export interface SourceMaterial {
  name: LocalizedText;
  authors: string[];
}
