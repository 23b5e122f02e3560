import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AmbientBackdrop} from '@/components/artwork/AmbientBackdrop';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {QueryContent} from '@/components/feedback/QueryContent';
import {Screen} from '@/components/layout/Screen';
import {useHome} from '@/hooks/catalog/useHome';
import {usePullToRefresh} from '@/hooks/feedback/usePullToRefresh';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useScrollThreshold} from '@/hooks/layout/useScrollThreshold';
import {spacing} from '@/styles/tokens';
import {listSlides} from './feed/slides';
import {TrailerFeed} from './feed/TrailerFeed';
import {usePlayerSize} from './feed/usePlayerSize';
import {HomeCards} from './HomeCards';
import {HEADER_HEIGHT, HomeHeader} from './HomeHeader';
import {HomeSectionList} from './HomeSectionList';
import {HomeSkeleton} from './HomeSkeleton';

export function HomeScreen(): ReactNode {
  const query = useHome();
  const refreshControl = usePullToRefresh(query.refetch);
  const {topPadding} = useScreenLayout();
  const playerCenterOffset = HEADER_HEIGHT + usePlayerSize().height / 2;
  const {isScrolled, scrollProps} = useScrollThreshold(playerCenterOffset);
  // An id, not an index, so that a refetch that reorders the slides keeps the current one.
  const [selectedTitleId, setSelectedTitleId] = useState<string>();
  const slides = query.data ? listSlides(query.data) : [];
  const currentSlide =
    slides.find(({title}) => title.id === selectedTitleId) ?? slides[0];
  const backdropPath = currentSlide?.title.backdropPath;

  return (
    <Screen
      glowColor={backdropPath ? undefined : 'violet'}
      background={
        backdropPath ? (
          <AmbientBackdrop path={backdropPath} isHidden={isScrolled} />
        ) : null
      }>
      <View style={[styles.content, {marginTop: topPadding - spacing.sm}]}>
        {query.data === undefined && <HomeHeader />}
        <QueryContent query={query} skeleton={<HomeSkeleton />}>
          {home => (
            <HomeSectionList
              home={home}
              refreshControl={refreshControl}
              {...scrollProps}>
              <HomeHeader home={home} />
              <OutdatedTag query={query} />
              {currentSlide && (
                <TrailerFeed
                  slides={slides}
                  currentSlide={currentSlide}
                  isVisible={!isScrolled}
                  onSelect={setSelectedTitleId}
                />
              )}
              <HomeCards home={home} />
            </HomeSectionList>
          )}
        </QueryContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
