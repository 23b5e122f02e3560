import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {PersonCard} from '@/components/people/PersonCard';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {useCredits} from '../credits/useCredits';
import type {TitleProps} from '../TitleProps';
import {TitleSection} from './TitleSection';

const MAX_PORTRAIT_COUNT = 15;

/** A title with no cast, such as a documentary, shows its crew. */
export function CastSection({title}: TitleProps): ReactNode {
  const {t} = useTranslation('title');
  const navigation = useStackNavigation();
  const credits = useCredits(title);
  const group = credits.cast.length > 0 ? 'cast' : 'crew';
  return (
    <TitleSection
      heading={t(`credits.${group}`)}
      onSeeAll={() => navigation.push('Cast', {titleId: title.id})}>
      <HorizontalList
        data={credits[group].slice(0, MAX_PORTRAIT_COUNT)}
        renderItem={({item: credit}) => (
          <PersonCard person={credit} caption={credit.caption} />
        )}
      />
    </TitleSection>
  );
}
