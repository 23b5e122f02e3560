import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LinkCard} from '@/components/base/LinkCard';
import {Section} from '@/components/layout/Section';
import {TrophyBadge} from '@/components/progress/TrophyBadge';
import {TrophyCarousel} from '@/components/progress/TrophyCard';
import {useTrophySheet} from '@/components/progress/useTrophySheet';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {Profile} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';

export function LatestTrophies({
  profile: {latestTrophies, trophyCount},
}: {
  profile: Profile;
}): ReactNode {
  const {t} = useTranslation('profile');
  const navigation = useStackNavigation();
  const {trophySheet, openTrophy} = useTrophySheet();
  const openTrophyRoom = (): void => navigation.navigate('Trophies');
  if (latestTrophies.length === 0) {
    return (
      <LinkCard
        leading={<TrophyBadge icon="cup" tier="bronze" isUnlocked size={44} />}
        heading={t('firstTrophy.heading')}
        caption={t('firstTrophy.caption')}
        onPress={openTrophyRoom}
        style={styles.invitation}
      />
    );
  }
  return (
    <Section
      heading={t('latestTrophies')}
      caption={t('trophyCount', {total: trophyCount})}
      onSeeAll={openTrophyRoom}>
      <TrophyCarousel trophies={latestTrophies} onSelect={openTrophy} />
      {trophySheet}
    </Section>
  );
}

const styles = StyleSheet.create({
  invitation: {marginHorizontal: spacing.gutter, marginTop: 10},
});
