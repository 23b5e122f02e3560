import {RankingIcon} from '@solar-icons/react-native/bold/ranking';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {cardColumnStyles} from '@/components/layout/CardColumns';
import {Section} from '@/components/layout/Section';
import {TrendingButton} from '@/components/titles/TrendingButton';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {SubscriptionAdvice} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';
import {CoverageCard} from './CoverageCard';
import {CoverageSummary} from './CoverageSummary';

interface AdviceProps {
  advice: SubscriptionAdvice;
}

export function SuggestedServices({advice}: AdviceProps): ReactNode {
  const {t} = useTranslation('streamingServices');
  const {suggestions, unwatchedTitleCount} = advice;
  if (unwatchedTitleCount === 0) {
    return (
      <EmptyState icon={RankingIcon} message={t('advisor.empty')}>
        <TrendingButton />
      </EmptyState>
    );
  }
  return (
    <>
      <CoverageSummary advice={advice} />
      <Section heading={t('advisor.suggestions')} hasSideFades={false}>
        <View style={styles.cards}>
          {suggestions.map((coverage, index) => (
            <CoverageCard
              key={coverage.streamingService.id}
              coverage={coverage}
              kind={index === 0 ? 'best' : 'suggested'}
            />
          ))}
        </View>
        <AppText variant="caption" color="secondaryText" style={styles.inset}>
          {t(
            suggestions.length > 0 ? 'advisor.credit' : 'advisor.noSuggestions',
          )}
        </AppText>
      </Section>
    </>
  );
}

export function OwnServices({advice: {ownServices}}: AdviceProps): ReactNode {
  const {t} = useTranslation('streamingServices');
  const navigation = useStackNavigation();
  if (ownServices.length === 0) {
    return null;
  }
  return (
    <Section heading={t('advisor.ownServices')} hasSideFades={false}>
      <View style={styles.cards}>
        {ownServices.map(coverage => (
          <CoverageCard
            key={coverage.streamingService.id}
            coverage={coverage}
            kind="own"
          />
        ))}
      </View>
      <Button
        label={t('advisor.editServices')}
        variant="secondary"
        onPress={() => navigation.push('MyServices')}
        style={styles.inset}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  cards: {...cardColumnStyles.container, ...cardColumnStyles.wrappingRow},
  inset: {marginHorizontal: spacing.gutter},
});
