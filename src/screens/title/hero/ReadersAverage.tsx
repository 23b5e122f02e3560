import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Star} from '@/components/titles/StarRating';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import type {RatingAggregate} from '@/services/api/generated/api';

const ONE_DECIMAL = {minimumFractionDigits: 1, maximumFractionDigits: 1};

interface ReadersAverageProps {
  aggregate: RatingAggregate;
  allowFontScaling?: boolean;
  /** Starts the row, so that a wrapped reader count aligns with it. */
  leading?: ReactNode;
}

export function ReadersAverage({
  aggregate: {count, sum},
  allowFontScaling = true,
  leading,
}: ReadersAverageProps): ReactNode {
  const {t} = useTranslation('title');
  const {formatNumber} = useFormatters();
  if (count < 1) {
    return leading;
  }
  return (
    <View accessible style={styles.row}>
      {leading}
      <Star isFilled size={16} />
      <AppText variant="subtitle" allowFontScaling={allowFontScaling}>
        {formatNumber(sum / count, ONE_DECIMAL)}
      </AppText>
      <AppText
        variant="caption"
        color="secondaryText"
        allowFontScaling={allowFontScaling}
        style={styles.readerCount}>
        {t('readerCount', {count})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 5,
  },
  readerCount: {flexShrink: 1},
});
