import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {MatchSummary} from '@/services/quiz/quizTypes';
import {createThemedStyles} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';
import {VerdictIcon} from '../VerdictIcon';

/** Past this count the marks would fill the screen; the answer review lists them all. */
const MAX_MARK_COUNT = 30;
const MARK_SIZE = 26;
/** The empty margin that a Solar icon has around its circle. */
const ICON_INSET = 2;

export function AnswerMarks({
  summary: {answerResults, questionCount},
}: {
  summary: MatchSummary;
}): ReactNode {
  const styles = useStyles();
  if (questionCount > MAX_MARK_COUNT) {
    return null;
  }
  return (
    <View aria-hidden style={styles.marks}>
      {answerResults.map((isCorrect, index) => (
        <VerdictIcon key={index} isCorrect={isCorrect} size={MARK_SIZE} />
      ))}
      {Array.from(
        {length: questionCount - answerResults.length},
        (_, index) => (
          <View key={index} style={styles.unanswered} />
        ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  marks: {
    maxWidth: 288,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.xs,
    columnGap: 3,
  },
  unanswered: {
    width: MARK_SIZE - 2 * ICON_INSET,
    height: MARK_SIZE - 2 * ICON_INSET,
    margin: ICON_INSET,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
}));
