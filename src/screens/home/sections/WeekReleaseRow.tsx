import type {ReactNode} from 'react';
import {PosterRow} from '@/components/titles/PosterRow';
import type {HomeProps} from '../HomeProps';
import {useDayLabel} from '../useDayLabel';

export function WeekReleaseRow({home}: HomeProps): ReactNode {
  const formatDay = useDayLabel({weekday: 'long'});
  return (
    <PosterRow
      titles={home.weekReleases}
      getCaption={({releaseDateBR}) =>
        releaseDateBR ? formatDay(releaseDateBR) : undefined
      }
    />
  );
}
