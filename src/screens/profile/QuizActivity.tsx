import {ClapperboardIcon} from '@solar-icons/react-native/bold/clapperboard';
import {FireIcon} from '@solar-icons/react-native/bold/fire';
import {TargetIcon} from '@solar-icons/react-native/bold/target';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {Card} from '@/components/base/Card';
import type {IconComponent} from '@/components/base/IconComponent';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useOpenTab} from '@/hooks/navigation/useStackNavigation';
import {useLocalProgress} from '@/hooks/progress/useLocalProgress';
import type {Profile} from '@/services/api/generated/api';
import {useColors} from '@/styles/theme';
import type {ColorName} from '@/styles/tokens';
import {sizes} from '@/styles/tokens';
import {HeatMapGrid} from './HeatMapGrid';

interface StatisticProps {
  icon: IconComponent;
  color: ColorName;
  value: string;
  caption: string;
}

function Statistic({
  icon: Icon,
  color,
  value,
  caption,
}: StatisticProps): ReactNode {
  const colors = useColors();
  return (
    <View
      accessible
      role="group"
      aria-label={`${value} ${caption}`}
      style={styles.statistic}>
      <View style={styles.value}>
        <Icon size={18} color={colors[color]} />
        <AppText variant="headline">{value}</AppText>
      </View>
      <AppText variant="caption" color="secondaryText">
        {caption}
      </AppText>
    </View>
  );
}

export function QuizActivity({
  profile: {heatMap, accuracy, matchCount, progress},
}: {
  profile: Profile;
}): ReactNode {
  const {t} = useTranslation('profile');
  const openTab = useOpenTab();
  const {formatNumber} = useFormatters();
  const {longestStreak} = useLocalProgress(progress);
  return (
    <Card style={styles.card}>
      <HeatMapGrid heatMap={heatMap} />
      {accuracy ? (
        <View style={styles.statistics}>
          <Statistic
            icon={TargetIcon}
            color="green"
            value={`${accuracy.percent}%`}
            caption={t('accuracy')}
          />
          <Statistic
            icon={ClapperboardIcon}
            color="blue"
            value={formatNumber(matchCount)}
            caption={t('unit.matches', {count: matchCount})}
          />
          <Statistic
            icon={FireIcon}
            color="flame"
            value={formatNumber(longestStreak)}
            caption={t('longestStreak')}
          />
        </View>
      ) : (
        <Button
          label={t('firstMatch')}
          onPress={() => openTab('PlayTab')}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 14},
  button: {alignSelf: 'center', width: '100%', maxWidth: sizes.maxDialogWidth},
  statistics: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  statistic: {flexGrow: 1, alignItems: 'center'},
  value: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
