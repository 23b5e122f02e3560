import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Touchable} from '@/components/base/Touchable';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {Section} from '@/components/layout/Section';
import {Poster} from '@/components/titles/Poster';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useOpenTitle} from '@/hooks/navigation/useStackNavigation';
import type {MatchSummary} from '@/services/quiz/quizTypes';

const POSTER_WIDTH = {phone: 76, tablet: 150};

/** The posters of the titles that the match asked about. */
export function MatchTitles({review}: Pick<MatchSummary, 'review'>): ReactNode {
  const {t} = useTranslation('quiz');
  const {isTablet} = useScreenLayout();
  const openTitle = useOpenTitle();
  const titlesById = new Map(review.map(({title}) => [title.id, title]));
  const titles = [...titlesById.values()].filter(
    title => title.posterPath !== null,
  );
  if (titles.length === 0) {
    return null;
  }
  return (
    <Section heading={t('result.titles')}>
      <HorizontalList
        data={titles}
        keyExtractor={title => title.id}
        renderItem={({item: title}) => (
          <Touchable label={title.name} onPress={() => openTitle(title.id)}>
            <Poster
              title={title}
              width={POSTER_WIDTH[isTablet ? 'tablet' : 'phone']}
            />
          </Touchable>
        )}
      />
    </Section>
  );
}
