import type {TitleSummary} from '@/services/api/generated/api';

export interface ReleaseGroup {
  id: string;
  date: TitleSummary['releaseDateBR'];
  isFirstOfDay: boolean;
  titles: TitleSummary[];
}

/** Splits `titles`, sorted by date, into groups of at most `columnCount` that share a date. */
export function groupReleases(
  titles: TitleSummary[],
  columnCount: number,
): ReleaseGroup[] {
  const groups: ReleaseGroup[] = [];
  for (const title of titles) {
    const date = title.releaseDateBR;
    const lastGroup = groups.at(-1);
    const isFirstOfDay = lastGroup?.date !== date;
    if (!isFirstOfDay && lastGroup.titles.length < columnCount) {
      lastGroup.titles.push(title);
    } else {
      groups.push({id: title.id, date, isFirstOfDay, titles: [title]});
    }
  }
  return groups;
}
