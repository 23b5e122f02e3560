import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {spacing} from '@/styles/tokens';
import type {TitleProps} from '../TitleProps';
import {SectionCard, TitleSection} from './TitleSection';

export function FactsSection({title}: TitleProps): ReactNode {
  const {t} = useTranslation('title');
  const {formatDate, formatTitleType} = useFormatters();
  const {originalName, genres, countries, releaseDateBR} = title;
  const facts = [
    [
      t('facts.originalName'),
      originalName === title.name ? null : originalName,
    ],
    [t('facts.type'), formatTitleType(title)],
    [t('facts.genres'), genres.map(({name}) => name).join(', ')],
    [t('facts.countries'), countries.map(({name}) => name).join(', ')],
    [
      t('facts.releaseDate'),
      releaseDateBR && formatDate(releaseDateBR, {dateStyle: 'long'}),
    ],
  ].filter(([, value]) => value);
  return (
    <TitleSection heading={t('facts.heading')}>
      <SectionCard>
        {facts.map(([label, value]) => (
          <View key={label} accessible style={styles.row}>
            <AppText variant="caption" color="secondaryText">
              {label}
            </AppText>
            <AppText variant="captionStrong" align="right" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </SectionCard>
    </TitleSection>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, paddingVertical: 9},
  value: {flex: 1},
});
