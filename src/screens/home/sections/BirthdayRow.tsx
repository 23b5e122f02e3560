import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Avatar} from '@/components/base/Avatar';
import {Gradient} from '@/components/base/Gradient';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {PersonCard} from '@/components/people/PersonCard';
import {useCardWidth} from '@/hooks/layout/useCardWidth';
import {useDeviceDate} from '@/hooks/time/useCurrentTime';
import type {Birthday} from '@/services/api/generated/api';
import {createThemedStyles} from '@/styles/theme';
import {gradients, radii} from '@/styles/tokens';
import type {HomeProps} from '../HomeProps';
import {useDayLabel} from '../useDayLabel';

const PORTRAIT_SIZE = 80;

interface BirthdayPortraitProps {
  birthday: Birthday;
  dayLabel: string;
  isToday: boolean;
}

function BirthdayPortrait({
  birthday,
  dayLabel,
  isToday,
}: BirthdayPortraitProps): ReactNode {
  const {t} = useTranslation('home');
  const styles = useStyles();
  const size = useCardWidth(PORTRAIT_SIZE);
  const {name, profilePath, age} = birthday;
  const ageLabel = t('age', {count: age});
  return (
    <PersonCard
      person={birthday}
      caption={ageLabel}
      label={`${name}, ${dayLabel}, ${ageLabel}`}>
      <View style={styles.ring}>
        {isToday && (
          <Gradient
            colors={gradients.mark}
            direction="diagonal"
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.ringGap}>
          <Avatar name={name} imagePath={profilePath} size={size} />
        </View>
      </View>
      <AppText
        variant="overline"
        color={isToday ? 'accent' : 'secondaryText'}
        align="center">
        {dayLabel}
      </AppText>
    </PersonCard>
  );
}

export function BirthdayRow({home}: HomeProps): ReactNode {
  const today = useDeviceDate();
  const formatDay = useDayLabel({day: 'numeric', month: 'short'});
  return (
    <HorizontalList
      data={home.birthdays}
      keyExtractor={({id}) => String(id)}
      renderItem={({item}) => (
        <BirthdayPortrait
          birthday={item}
          dayLabel={formatDay(item.date)}
          isToday={item.date === today}
        />
      )}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  ring: {
    marginBottom: 8,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  ringGap: {
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
}));
