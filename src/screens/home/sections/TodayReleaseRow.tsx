import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {spacing} from '@/styles/tokens';
import type {HomeProps} from '../HomeProps';
import {ReleaseCard} from '../ReleaseCard';

const MAX_CARD_WIDTH = 340;
/** Leaves the edge of the next card in view. */
const NEXT_CARD_INSET = 32;

export function TodayReleaseRow({
  home: {todayReleases, date},
}: HomeProps): ReactNode {
  const {formatDate} = useFormatters();
  const {contentWidth, isLargeText} = useScreenLayout();
  const fullWidth = contentWidth - 2 * spacing.gutter;
  const width =
    todayReleases.length === 1
      ? fullWidth
      : Math.min(fullWidth - NEXT_CARD_INSET, MAX_CARD_WIDTH);
  return (
    <HorizontalList
      data={todayReleases}
      keyExtractor={title => title.id}
      renderItem={({item}) => (
        <ReleaseCard title={item} width={width}>
          {!isLargeText && (
            <View style={styles.date}>
              <AppText
                variant="display"
                color="onColor"
                allowFontScaling={false}
                style={styles.day}>
                {formatDate(date, {day: 'numeric'})}
              </AppText>
              <AppText
                variant="overline"
                color="onColor"
                allowFontScaling={false}>
                {formatDate(date, {month: 'long'})}
              </AppText>
            </View>
          )}
        </ReleaseCard>
      )}
    />
  );
}

const styles = StyleSheet.create({
  date: {alignItems: 'center'},
  day: {fontSize: 52, lineHeight: 56, letterSpacing: -2, marginBottom: -4},
});
