import type {ComponentType} from 'react';
import type {TitleDetails} from '@/services/api/generated/api';
import {AwardsSection} from './sections/AwardsSection';
import {CastSection} from './sections/CastSection';
import {EpisodesSection} from './sections/EpisodesSection';
import {FactsSection} from './sections/FactsSection';
import {FranchiseSection} from './sections/FranchiseSection';
import {GallerySection} from './sections/GallerySection';
import {RecommendationsSection} from './sections/RecommendationsSection';
import {SourceMaterialSection} from './sections/SourceMaterialSection';
import {SummarySection} from './sections/SummarySection';
import {TriviaSection} from './sections/TriviaSection';
import {VideosSection} from './sections/VideosSection';
import type {TitleSectionProps} from './TitleProps';

interface TitleSectionEntry {
  name: string;
  Component: ComponentType<TitleSectionProps>;
}

/** Returns the sections under the hero that `title` has data for, in page order. */
export function listTitleSections(title: TitleDetails): TitleSectionEntry[] {
  const credits = [...title.cast, ...title.crew];
  const franchiseTitles = title.franchise?.titles ?? [];
  return [
    {name: 'summary', Component: SummarySection},
    credits.length > 0 && {name: 'cast', Component: CastSection},
    title.seasons.length > 0 && {name: 'episodes', Component: EpisodesSection},
    title.videos.length > 0 && {name: 'videos', Component: VideosSection},
    title.trivia.length > 0 && {name: 'trivia', Component: TriviaSection},
    title.awards.length > 0 && {name: 'awards', Component: AwardsSection},
    title.sourceMaterials.length > 0 && {
      name: 'sourceMaterial',
      Component: SourceMaterialSection,
    },
    franchiseTitles.length > 1 && {
      name: 'franchise',
      Component: FranchiseSection,
    },
    title.galleryPaths.length > 0 && {
      name: 'gallery',
      Component: GallerySection,
    },
    title.recommendations.length > 0 && {
      name: 'recommendations',
      Component: RecommendationsSection,
    },
    {name: 'facts', Component: FactsSection},
  ].filter(section => section !== false);
}
