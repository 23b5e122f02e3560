import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Card} from '@/components/base/Card';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useDeviceDate} from '@/hooks/time/useCurrentTime';
import type {PersonDetails} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';
import {calculateAge} from './calculateAge';

const DATE_FORMAT: Intl.DateTimeFormatOptions = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
};

function Fact({label, value}: {label: string; value: string}): ReactNode {
  return (
    <View accessible style={styles.fact}>
      <AppText variant="overline" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </View>
  );
}

export function PersonFacts({
  person: {birthday, deathday, birthplace},
}: {
  person: PersonDetails;
}): ReactNode {
  const {t} = useTranslation('person');
  const {formatDate} = useFormatters();
  const today = useDeviceDate();
  if (!birthday && !deathday && !birthplace) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {birthday !== null && (
        <Fact label={t('birthday')} value={formatDate(birthday, DATE_FORMAT)} />
      )}
      {deathday !== null && (
        <Fact label={t('deathday')} value={formatDate(deathday, DATE_FORMAT)} />
      )}
      {birthday !== null && (
        <Fact
          label={t(deathday ? 'ageAtDeath' : 'age')}
          value={t('yearCount', {
            count: calculateAge(birthday, deathday ?? today),
          })}
        />
      )}
      {birthplace !== null && (
        <Fact label={t('birthplace')} value={birthplace} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    columnGap: spacing.lg,
  },
  fact: {flexShrink: 1, gap: 2},
});
