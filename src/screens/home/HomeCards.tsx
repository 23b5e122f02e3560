import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useListColumnCount} from '@/hooks/layout/useScreenLayout';
import {spacing} from '@/styles/tokens';
import {ContinueCard} from './ContinueCard';
import {DailyQuizCard} from './DailyQuizCard';
import type {HomeProps} from './HomeProps';

/** The cards under the trailer feed, side by side where they fit. */
export function HomeCards({home}: HomeProps): ReactNode {
  const isWide = useListColumnCount() > 1;
  return (
    <View style={[styles.cards, isWide && styles.row]}>
      <DailyQuizCard home={home} style={isWide && styles.column} />
      <ContinueCard home={home} style={isWide && styles.column} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
