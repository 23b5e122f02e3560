import {BookIcon} from '@solar-icons/react-native/bold/book';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/base/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {QueryContent} from '@/components/feedback/QueryContent';
import {DetailHeader, FloatingHeader} from '@/components/layout/DetailHeader';
import {LightStatusBar} from '@/components/layout/LightStatusBar';
import {Screen} from '@/components/layout/Screen';
import {ScrollContent} from '@/components/layout/ScrollContent';
import {useStory} from '@/hooks/catalog/useStories';
import {useScrollThreshold} from '@/hooks/layout/useScrollThreshold';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {ScreenProps} from '@/navigation/routeTypes';
import {isRefusal} from '@/utils/apiErrors';
import {StoryArticle, StorySkeleton} from './StoryArticle';
import {StoryCover} from './StoryCover';

const HEADER_SCROLL_OFFSET = 100;

/** For a draft, a retracted story or a wrong link, where a retry cannot help. */
function UnavailableStory(): ReactNode {
  const {t} = useTranslation('story');
  const navigation = useStackNavigation();
  return (
    <Screen isFullWidth>
      <DetailHeader />
      <ScrollContent>
        <EmptyState icon={BookIcon} message={t('unavailable')}>
          <Button
            label={t('otherStories')}
            onPress={() => navigation.popTo('Stories')}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

export function StoryScreen({route}: ScreenProps<'Story'>): ReactNode {
  const query = useStory(route.params.storyId);
  const {isScrolled, scrollProps} = useScrollThreshold(HEADER_SCROLL_OFFSET);
  if (isRefusal(query.error)) {
    return <UnavailableStory />;
  }
  return (
    <Screen isFullWidth>
      <FloatingHeader heading={query.data?.title} isScrolled={isScrolled} />
      <QueryContent query={query} skeleton={<StorySkeleton />}>
        {story => (
          <ScrollContent {...scrollProps}>
            {!isScrolled && <LightStatusBar />}
            <StoryCover story={story} />
            <StoryArticle story={story} query={query} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
