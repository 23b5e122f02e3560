import Slider from '@react-native-community/slider';
import {AddIcon} from '@solar-icons/react-native/linear/add';
import {MinusIcon} from '@solar-icons/react-native/linear/minus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Card} from '@/components/base/Card';
import {IconButton} from '@/components/base/IconButton';
import {MIN_QUESTION_COUNT} from '@/services/quiz/questionCountLimits';
import {useColors} from '@/styles/theme';
import {sizes} from '@/styles/tokens';

interface QuestionCountCardProps {
  count: number;
  maxCount: number;
  onChange(count: number): void;
}

export function QuestionCountCard({
  count,
  maxCount,
  onChange,
}: QuestionCountCardProps): ReactNode {
  const {t} = useTranslation('quiz');
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon={MinusIcon}
          label={t('builder.decrement')}
          disabled={count === MIN_QUESTION_COUNT}
          onPress={() => onChange(count - 1)}
        />
        <View style={styles.middle}>
          <AppText
            variant="display"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.count}>
            {count}
          </AppText>
          <AppText variant="caption" color="secondaryText" align="center">
            {t('builder.countUnit')}
          </AppText>
        </View>
        <IconButton
          icon={AddIcon}
          label={t('builder.increment')}
          disabled={count === maxCount}
          onPress={() => onChange(count + 1)}
        />
      </View>
      {maxCount > MIN_QUESTION_COUNT && (
        <View style={styles.row}>
          <AppText variant="captionStrong" color="secondaryText">
            {MIN_QUESTION_COUNT}
          </AppText>
          <View style={styles.middle}>
            <Slider
              // Only React Native's own components map `aria-label` on a phone.
              accessibilityLabel={t('builder.countLabel')}
              aria-valuemin={MIN_QUESTION_COUNT}
              aria-valuemax={maxCount}
              aria-valuenow={count}
              minimumValue={MIN_QUESTION_COUNT}
              maximumValue={maxCount}
              value={count}
              step={1}
              tapToSeek
              minimumTrackTintColor={colors.violet}
              maximumTrackTintColor={colors.border}
              thumbTintColor={colors.text}
              onValueChange={onChange}
              style={styles.slider}
            />
          </View>
          <AppText variant="captionStrong" color="secondaryText">
            {maxCount}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 12},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  middle: {flex: 1},
  count: {fontSize: 60, lineHeight: 68, fontVariant: ['tabular-nums']},
  slider: {height: sizes.touchTarget},
});
