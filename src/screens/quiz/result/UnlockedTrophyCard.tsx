import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {TouchableCard} from '@/components/base/Card';
import {TrophyBadge} from '@/components/progress/TrophyBadge';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {UnlockedTrophy} from '@/services/api/generated/api';
import {joinDetails} from '@/utils/joinDetails';

export function UnlockedTrophyCard({
  trophy,
}: {
  trophy: UnlockedTrophy;
}): ReactNode {
  const {t} = useTranslation(['quiz', 'trophies']);
  const navigation = useStackNavigation();
  const overline = joinDetails([
    t('result.newTrophy'),
    t(`trophies:tier.${trophy.tier}`),
  ]);
  return (
    <TouchableCard
      label={`${overline}: ${trophy.name}, ${trophy.condition}`}
      onPress={() => navigation.push('Trophies')}
      style={styles.card}>
      <TrophyBadge icon={trophy.icon} tier={trophy.tier} isUnlocked size={50} />
      <View style={styles.texts}>
        <AppText variant="overline" color="secondaryText">
          {overline}
        </AppText>
        <AppText variant="subtitle">{trophy.name}</AppText>
        <AppText variant="caption" color="secondaryText">
          {trophy.condition}
        </AppText>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 10,
  },
  texts: {flex: 1},
});
