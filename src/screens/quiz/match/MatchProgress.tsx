import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from '@/components/base/ProgressBar';
import {useColors} from '@/styles/theme';
import {radii} from '@/styles/tokens';

const MAX_SEGMENT_COUNT = 20;
const BAR_HEIGHT = 6;

interface MatchProgressProps {
  answerResults: boolean[];
  questionIndex: number;
  questionCount: number;
}

export function MatchProgress({
  answerResults,
  questionIndex,
  questionCount,
}: MatchProgressProps): ReactNode {
  const colors = useColors();
  if (questionCount > MAX_SEGMENT_COUNT) {
    return (
      <ProgressBar
        fraction={answerResults.length / questionCount}
        height={BAR_HEIGHT}
      />
    );
  }

  function getSegmentColor(index: number): string {
    if (index < answerResults.length) {
      return answerResults[index] ? colors.success : colors.error;
    }
    return index === questionIndex ? colors.text : colors.track;
  }

  return (
    <View aria-hidden style={styles.segments}>
      {Array.from({length: questionCount}, (_, index) => (
        <View
          key={index}
          style={[styles.segment, {backgroundColor: getSegmentColor(index)}]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: {flexDirection: 'row', gap: 3},
  segment: {flex: 1, height: BAR_HEIGHT, borderRadius: radii.pill},
});
