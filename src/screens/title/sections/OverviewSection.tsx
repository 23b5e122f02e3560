import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ExpandableText} from '@/components/base/ExpandableText';
import {spacing} from '@/styles/tokens';
import type {TitleProps} from '../TitleProps';
import {AuthorLinks} from './AuthorLinks';
import {QuizLink} from './QuizLink';

export function OverviewSection({title}: TitleProps): ReactNode {
  return (
    <View style={styles.section}>
      {title.synopsis !== null && <ExpandableText text={title.synopsis} />}
      <AuthorLinks crew={title.crew} />
      <QuizLink title={title} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: 12,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
});
