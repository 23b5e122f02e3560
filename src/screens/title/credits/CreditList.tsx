import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SegmentedControl} from '@/components/base/SegmentedControl';
import {CARD_GAP, cardColumnStyles} from '@/components/layout/CardColumns';
import {SectionHeader} from '@/components/layout/Section';
import {VerticalList} from '@/components/layout/VerticalList';
import {useListColumnCount} from '@/hooks/layout/useScreenLayout';
import {spacing} from '@/styles/tokens';
import type {TitleProps} from '../TitleProps';
import {CreditRow} from './CreditRow';
import {useCredits} from './useCredits';

const CREDIT_GROUPS = ['cast', 'crew'] as const;

export function CreditList({title}: TitleProps): ReactNode {
  const {t} = useTranslation('title');
  const credits = useCredits(title);
  const columnCount = useListColumnCount();
  const [group, setGroup] = useState<keyof typeof credits>(
    credits.cast.length > 0 ? 'cast' : 'crew',
  );
  return (
    <>
      {credits.cast.length > 0 && credits.crew.length > 0 && (
        <View style={styles.selector}>
          <SegmentedControl
            options={CREDIT_GROUPS.map(value => ({
              value,
              label: t(`credits.${value}`),
            }))}
            selectedValue={group}
            onSelect={selectedGroup => setGroup(selectedGroup)}
          />
        </View>
      )}
      <VerticalList
        key={group}
        data={credits[group]}
        numColumns={columnCount}
        style={cardColumnStyles.container}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <SectionHeader
            heading={t(`credits.${group}`)}
            caption={t('credits.personCount', {count: credits[group].length})}
          />
        }
        renderItem={({item}) => <CreditRow credit={item} />}
        showsVerticalScrollIndicator
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {marginHorizontal: CARD_GAP / 2 - spacing.gutter},
  selector: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm},
});
