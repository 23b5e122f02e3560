import {TvIcon} from '@solar-icons/react-native/bold/tv';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Card} from '@/components/base/Card';
import {LinkCard} from '@/components/base/LinkCard';
import {ProgressBar} from '@/components/base/ProgressBar';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {SubscriptionAdvice} from '@/services/api/generated/api';
import {useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';

/** The share of the list that the user's services cover, or an invitation to choose them. */
export function CoverageSummary({
  advice,
}: {
  advice: SubscriptionAdvice;
}): ReactNode {
  const {t} = useTranslation('streamingServices');
  const colors = useColors();
  const navigation = useStackNavigation();
  const {coveredTitleCount: coveredCount, unwatchedTitleCount: totalCount} =
    advice;

  if (advice.ownServices.length === 0) {
    return (
      <LinkCard
        leading={<TvIcon size={28} color={colors.accent} />}
        heading={t('advisor.chooseServices')}
        caption={t('advisor.chooseServicesCaption')}
        onPress={() => navigation.push('MyServices')}
        style={styles.linkCard}
      />
    );
  }
  return (
    <Card accessible style={styles.card}>
      <AppText variant="headline">
        {t('advisor.coverage', {coveredCount, totalCount})}
      </AppText>
      <ProgressBar fraction={coveredCount / totalCount} />
      <AppText variant="caption" color="secondaryText">
        {t('advisor.coverageCaption')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  linkCard: {marginHorizontal: spacing.gutter},
  card: {gap: 10, marginHorizontal: spacing.gutter},
});
