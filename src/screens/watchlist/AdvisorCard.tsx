import {RankingIcon} from '@solar-icons/react-native/bold/ranking';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LinkCard} from '@/components/base/LinkCard';
import {StreamingServiceLogo} from '@/components/titles/StreamingServiceLogo';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {useSubscriptionAdvice} from '@/hooks/watchlist/useStreamingServices';
import type {ServiceCoverage} from '@/services/api/generated/api';
import {useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';

const LOGO_SIZE = 40;

/** It has a general heading until the advice loads, so the list below does not move. */
export function AdvisorCard(): ReactNode {
  const {t} = useTranslation('watchlist');
  const colors = useColors();
  const {isTablet} = useScreenLayout();
  const navigation = useStackNavigation();
  const {data: advice} = useSubscriptionAdvice();
  const suggestion = advice?.suggestions[0];

  function describeSuggestion({
    streamingService: {name, nameGender},
    titleCount,
  }: ServiceCoverage): string {
    const kind = advice?.coveredTitleCount ? 'additional' : 'first';
    return t(`advisor.${kind}.${nameGender}`, {
      name,
      titleCount,
    });
  }

  return (
    <LinkCard
      leading={
        <View aria-hidden style={styles.leading}>
          {suggestion ? (
            <StreamingServiceLogo
              streamingService={suggestion.streamingService}
              size={LOGO_SIZE}
            />
          ) : (
            <RankingIcon size={28} color={colors.accent} />
          )}
        </View>
      }
      heading={
        suggestion ? describeSuggestion(suggestion) : t('advisor.heading')
      }
      caption={t('advisor.caption')}
      trailing={isTablet ? undefined : false}
      onPress={() => navigation.push('SubscriptionAdvisor')}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: spacing.gutter, marginTop: spacing.xs},
  leading: {width: LOGO_SIZE, alignItems: 'center'},
});
