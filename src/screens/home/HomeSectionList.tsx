import type {ComponentType, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ScrollViewProps} from 'react-native';
import {SectionHeader} from '@/components/layout/Section';
import {VerticalList} from '@/components/layout/VerticalList';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {spacing} from '@/styles/tokens';
import {EmptyCatalog} from './EmptyCatalog';
import type {HomeProps} from './HomeProps';
import {BirthdayRow} from './sections/BirthdayRow';
import {StoryRow} from './sections/StoryRow';
import {StreamingServiceRow} from './sections/StreamingServiceRow';
import {TodayReleaseRow} from './sections/TodayReleaseRow';
import {TrendingRow} from './sections/TrendingRow';
import {WeekReleaseRow} from './sections/WeekReleaseRow';

interface HomeSection {
  /** The field of `Home` that the section lists. */
  name:
    | 'weekReleases'
    | 'trending'
    | 'todayReleases'
    | 'streamingServices'
    | 'stories'
    | 'birthdays';
  Row: ComponentType<HomeProps>;
  fullListRoute?: 'Releases' | 'Stories';
}

const SECTIONS: HomeSection[] = [
  {name: 'weekReleases', Row: WeekReleaseRow, fullListRoute: 'Releases'},
  {name: 'trending', Row: TrendingRow},
  {name: 'todayReleases', Row: TodayReleaseRow},
  {name: 'streamingServices', Row: StreamingServiceRow},
  {name: 'stories', Row: StoryRow, fullListRoute: 'Stories'},
  {name: 'birthdays', Row: BirthdayRow},
];

interface HomeSectionListProps
  extends
    HomeProps,
    Pick<
      ScrollViewProps,
      'refreshControl' | 'onScroll' | 'scrollEventThrottle'
    > {
  /** Scrolls above the sections. */
  children: ReactNode;
}

export function HomeSectionList({
  home,
  children,
  ...scrollProps
}: HomeSectionListProps): ReactNode {
  const {t} = useTranslation('home');
  const navigation = useStackNavigation();
  return (
    <VerticalList
      testID="home-sections"
      data={SECTIONS.filter(({name}) => home[name].length > 0)}
      keyExtractor={({name}) => name}
      // A row has its own scroll offset, so its cell must not be recycled for another row.
      getItemType={({name}) => name}
      ListHeaderComponent={<>{children}</>}
      ListEmptyComponent={EmptyCatalog}
      renderItem={({item: {name, Row, fullListRoute}}) => (
        <View style={styles.section}>
          <SectionHeader
            heading={t(`sections.${name}`)}
            onSeeAll={
              fullListRoute && (() => navigation.navigate(fullListRoute))
            }
          />
          <Row home={home} />
        </View>
      )}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({section: {paddingTop: spacing.md}});
