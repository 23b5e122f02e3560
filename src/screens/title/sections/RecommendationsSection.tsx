import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PosterRow} from '@/components/titles/PosterRow';
import type {TitleProps} from '../TitleProps';
import {TitleSection} from './TitleSection';

export function RecommendationsSection({
  title: {recommendations},
}: TitleProps): ReactNode {
  const {t} = useTranslation('title');
  return (
    <TitleSection heading={t('recommendations.heading')}>
      <PosterRow
        titles={recommendations.map(({title, label}) => ({...title, label}))}
        getCaption={({label}) => label}
      />
    </TitleSection>
  );
}
