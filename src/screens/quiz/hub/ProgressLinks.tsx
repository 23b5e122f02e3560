import {CupStarIcon} from '@solar-icons/react-native/bold/cup-star';
import {RankingIcon} from '@solar-icons/react-native/bold/ranking';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LinkCard} from '@/components/base/LinkCard';
import {useScaledWidth} from '@/hooks/layout/useScreenLayout';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {PlayHub} from '@/services/api/generated/api';
import {useColors} from '@/styles/theme';

const MIN_CARD_WIDTH = 155;

export function ProgressLinks({hub}: {hub: PlayHub | undefined}): ReactNode {
  const {t} = useTranslation('quiz');
  const colors = useColors();
  const navigation = useStackNavigation();
  const cardStyle = [styles.card, {minWidth: useScaledWidth(MIN_CARD_WIDTH)}];
  const position = hub?.weeklyPosition;
  return (
    <View style={styles.row}>
      <LinkCard
        leading={<RankingIcon size={24} color={colors.accent} />}
        heading={t('hub.ranking')}
        caption={
          position
            ? t('hub.weeklyPosition', {position: t('position', {position})})
            : t('hub.rankingCaption')
        }
        trailing={false}
        onPress={() => navigation.navigate('Rankings')}
        style={cardStyle}
      />
      <LinkCard
        leading={<CupStarIcon size={24} color={colors.warning} />}
        heading={t('hub.trophies')}
        caption={t('hub.trophyCount', {count: hub?.unlockedTrophyCount ?? 0})}
        trailing={false}
        onPress={() => navigation.navigate('Trophies')}
        style={cardStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  card: {flex: 1, gap: 10, paddingLeft: 14, paddingRight: 6},
});
