import {BookIcon} from '@solar-icons/react-native/bold/book';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/base/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {PagedQueryContent} from '@/components/feedback/PagedQueryContent';
import {
  CARD_GAP,
  CardColumnsSkeleton,
  cardColumnStyles,
} from '@/components/layout/CardColumns';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {STORY_CARD_HEIGHT, StoryCard} from '@/components/stories/StoryCard';
import {useStories} from '@/hooks/catalog/useStories';
import {
  useListColumnCount,
  useScreenLayout,
} from '@/hooks/layout/useScreenLayout';
import {useOpenTab} from '@/hooks/navigation/useStackNavigation';
import {spacing} from '@/styles/tokens';

export function StoriesScreen(): ReactNode {
  const {t} = useTranslation('story');
  const openTab = useOpenTab();
  const query = useStories();
  const columnCount = useListColumnCount();
  const rowWidth = useScreenLayout().contentWidth - 2 * spacing.gutter;
  const cardWidth = (rowWidth + CARD_GAP) / columnCount - CARD_GAP;
  return (
    <Screen glowColor="violet">
      <DetailHeader heading={t('heading')} />
      <PagedQueryContent
        query={query}
        skeleton={<CardColumnsSkeleton cardHeight={STORY_CARD_HEIGHT} />}
        numColumns={columnCount}
        style={cardColumnStyles.container}
        renderItem={({item}) => (
          <View style={cardColumnStyles.card}>
            <StoryCard story={item} width={cardWidth} />
          </View>
        )}
        emptyState={
          <EmptyState icon={BookIcon} message={t('empty')}>
            <Button
              label={t('emptyAction')}
              onPress={() => openTab('SearchTab')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
