import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {spacing} from '@/styles/tokens';
import type {TitleProps} from '../TitleProps';
import {SectionCard, TitleSection} from './TitleSection';

export function FactsSection({title}: TitleProps): ReactNode {
  const {t} = useTranslation('title');
  const {formatDate, formatTitleType} = useFormatters();
  const {isTablet, isLargeText} = useScreenLayout();
  const isInline = !isTablet && !isLargeText;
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
        <View style={!isInline && styles.wrappedFacts}>
          {facts.map(([label, value]) => (
            <View
              key={label}
              accessible
              style={[styles.fact, isInline && styles.inlineFact]}>
              <AppText variant="caption" color="secondaryText">
                {label}
              </AppText>
              <AppText
                variant="captionStrong"
                style={isInline && styles.inlineValue}>
                {value}
              </AppText>
            </View>
          ))}
        </View>
      </SectionCard>
    </TitleSection>
  );
}

const styles = StyleSheet.create({
  wrappedFacts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
  },
  fact: {maxWidth: '100%', paddingVertical: 9},
  inlineFact: {flexDirection: 'row', gap: spacing.md},
  inlineValue: {flex: 1, textAlign: 'right'},
});
