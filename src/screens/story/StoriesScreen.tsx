import {BookIcon} from '@solar-icons/react-native/bold/book';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@/components/base/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {PagedQueryContent} from '@/components/feedback/PagedQueryContent';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {STORY_CARD_HEIGHT, StoryCard} from '@/components/stories/StoryCard';
import {useStories} from '@/hooks/catalog/useStories';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useOpenTab} from '@/hooks/navigation/useStackNavigation';
import {radii, spacing} from '@/styles/tokens';

const SKELETON_CARD_COUNT = 3;

function StoriesSkeleton(): ReactNode {
  return Array.from({length: SKELETON_CARD_COUNT}, (_, index) => (
    <View key={index} style={styles.row}>
      <SkeletonBlock height={STORY_CARD_HEIGHT} borderRadius={radii.card} />
    </View>
  ));
}

export function StoriesScreen(): ReactNode {
  const {t} = useTranslation('story');
  const openTab = useOpenTab();
  const query = useStories();
  const cardWidth = useScreenLayout().contentWidth - 2 * spacing.gutter;
  return (
    <Screen glowColor="violet">
      <DetailHeader heading={t('heading')} />
      <PagedQueryContent
        query={query}
        skeleton={<StoriesSkeleton />}
        renderItem={({item}) => (
          <View style={styles.row}>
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

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.gutter, paddingVertical: 6},
});
