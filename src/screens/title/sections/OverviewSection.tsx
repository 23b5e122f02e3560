import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ExpandableText} from '@/components/base/ExpandableText';
import {spacing} from '@/styles/tokens';
import {OwnRatingCard} from '../rating/OwnRatingCard';
import type {RatableTitleProps} from '../TitleProps';
import {AuthorLinks} from './AuthorLinks';
import {QuizLink} from './QuizLink';

export function OverviewSection({title, onRate}: RatableTitleProps): ReactNode {
  const {rating} = title.viewer;
  return (
    <View style={styles.section}>
      {title.synopsis !== null && <ExpandableText text={title.synopsis} />}
      <AuthorLinks crew={title.crew} />
      <QuizLink title={title} />
      {rating && <OwnRatingCard rating={rating} onPress={onRate} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: 12,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
