import type {TitleSummary} from '@/services/api/generated/api';

/** Drops a title page's other fields before the title is stored on the device. */
export function toTitleSummary({
  id,
  type,
  isDrama,
  name,
  year,
  releaseDateBR,
  runtimeMinutes,
  posterPath,
  backdropPath,
}: TitleSummary): TitleSummary {
  return {
    id,
    type,
    isDrama,
    name,
    year,
    releaseDateBR,
    runtimeMinutes,
    posterPath,
    backdropPath,
  };
}
