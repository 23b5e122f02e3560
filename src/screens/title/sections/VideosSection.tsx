import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {TitleProps} from '../TitleProps';
import {VideoRow} from '../video/VideoRow';
import {TitleSection} from './TitleSection';

export function VideosSection({title}: TitleProps): ReactNode {
  const {t} = useTranslation('title');
  const navigation = useStackNavigation();
  return (
    <TitleSection heading={t('videos.heading')}>
      <VideoRow
        title={title}
        videos={title.videos}
        onSelect={youtubeKey =>
          navigation.push('Video', {titleId: title.id, youtubeKey})
        }
      />
    </TitleSection>
  );
}
