import {StarIcon} from '@solar-icons/react-native/bold/star';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LinkCard} from '@/components/base/LinkCard';
import {Touchable} from '@/components/base/Touchable';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {Section} from '@/components/layout/Section';
import {Poster} from '@/components/titles/Poster';
import {StarRating} from '@/components/titles/StarRating';
import {
  useOpenTitle,
  useStackNavigation,
} from '@/hooks/navigation/useStackNavigation';
import type {ProfileListItem} from '@/services/api/generated/api';
import {useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';

const POSTER_WIDTH = 100;

export function RecentRatings({items}: {items: ProfileListItem[]}): ReactNode {
  const {t} = useTranslation(['profile', 'rating']);
  const colors = useColors();
  const navigation = useStackNavigation();
  const openTitle = useOpenTitle();
  if (items.length === 0) {
    return (
      <LinkCard
        leading={
          <View style={styles.icon}>
            <StarIcon size={32} color={colors.amber} />
          </View>
        }
        heading={t('library.importHistory')}
        caption={t('importCaption')}
        onPress={() => navigation.navigate('HistoryImport')}
        style={styles.invitation}
      />
    );
  }
  return (
    <Section
      heading={t('recentRatings')}
      onSeeAll={() => navigation.navigate('Library', {list: 'ratings'})}>
      <HorizontalList
        data={items}
        keyExtractor={item => item.title.id}
        renderItem={({item: {title, stars}}) => (
          <Touchable
            label={`${title.name}, ${t('rating:stars', {count: stars ?? 0})}`}
            onPress={() => openTitle(title.id)}
            style={styles.rating}>
            <Poster title={title} width={POSTER_WIDTH} />
            <StarRating stars={stars ?? 0} size={14} />
          </Touchable>
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  invitation: {marginHorizontal: spacing.gutter, marginTop: 10},
  icon: {padding: 6},
  rating: {alignItems: 'center', gap: 6},
});
