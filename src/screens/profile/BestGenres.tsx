import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Card} from '@/components/base/Card';
import {ProgressBar} from '@/components/base/ProgressBar';
import {Section} from '@/components/layout/Section';
import type {GenreAccuracy} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';

export function BestGenres({genres}: {genres: GenreAccuracy[]}): ReactNode {
  const {t} = useTranslation('profile');
  if (genres.length === 0) {
    return null;
  }
  return (
    <Section heading={t('bestGenres')}>
      <Card style={styles.card}>
        {genres.map(({genre, accuracy: {percent}}) => (
          <View key={genre.id} accessible>
            <View style={styles.texts}>
              <AppText variant="bodyStrong" style={styles.name}>
                {genre.name}
              </AppText>
              <AppText
                variant="caption"
                color="secondaryText">{`${percent}% ${t('accuracy')}`}</AppText>
            </View>
            <ProgressBar fraction={percent / 100} height={6} />
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {gap: 14, marginHorizontal: spacing.gutter, paddingBottom: 20},
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginBottom: 6,
  },
  name: {flexGrow: 1, marginRight: spacing.sm},
});
