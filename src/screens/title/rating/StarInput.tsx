import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Touchable} from '@/components/base/Touchable';
import {Star, STAR_VALUES} from '@/components/titles/StarRating';
import {playSelectionHaptic} from '@/utils/haptics';

interface StarInputProps {
  /** 0 until the user chooses. */
  stars: number;
  hasError: boolean;
  onChange(stars: number): void;
}

export function StarInput({
  stars,
  hasError,
  onChange,
}: StarInputProps): ReactNode {
  const {t} = useTranslation('rating');
  const selectedValue = STAR_VALUES.find(value => value === stars);
  return (
    <View>
      <View role="radiogroup" style={styles.row}>
        {STAR_VALUES.map(value => (
          <Touchable
            key={value}
            label={t('stars', {count: value})}
            role="radio"
            aria-checked={value === stars}
            onPress={() => {
              playSelectionHaptic();
              onChange(value);
            }}
            style={styles.star}>
            <Star isFilled={value <= stars} size={44} />
          </Touchable>
        ))}
      </View>
      {selectedValue ? (
        <AppText variant="captionStrong" align="center">
          {t(`starsLabel.${selectedValue}`)}
        </AppText>
      ) : (
        <AppText
          role={hasError ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={hasError ? 'error' : 'secondaryText'}
          align="center">
          {t(hasError ? 'starsRequired' : 'starsHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center'},
  star: {padding: 6},
});
