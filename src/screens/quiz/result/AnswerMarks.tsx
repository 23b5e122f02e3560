import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '@/styles/tokens';
import {VerdictIcon} from '../VerdictIcon';

/** Past this count the marks would fill the screen; the answer review lists them all. */
const MAX_MARK_COUNT = 30;

export function AnswerMarks({
  answerResults,
}: {
  answerResults: boolean[];
}): ReactNode {
  if (answerResults.length > MAX_MARK_COUNT) {
    return null;
  }
  return (
    <View aria-hidden style={styles.marks}>
      {answerResults.map((isCorrect, index) => (
        <VerdictIcon key={index} isCorrect={isCorrect} size={26} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: {
    maxWidth: 288,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.xs,
    columnGap: 3,
  },
});
