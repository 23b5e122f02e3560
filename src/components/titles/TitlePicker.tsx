import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {TitleSummary} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';
import {SearchField} from '../base/SearchField';
import {TitlePickerResults} from './TitlePickerResults';

interface TitlePickerProps {
  initialQuery?: string;
  columnCount?: number;
  onSelect(title: TitleSummary): void;
}

/** A search field over result rows, which scroll when the parent limits their height. It includes the gutter. */
export function TitlePicker({
  initialQuery = '',
  columnCount = 1,
  onSelect,
}: TitlePickerProps): ReactNode {
  const {t} = useTranslation('search');
  const [query, setQuery] = useState(initialQuery);
  return (
    <View style={styles.picker}>
      <View style={styles.field}>
        <SearchField
          label={t('picker.field')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <ScrollView
        nestedScrollEnabled
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled">
        <TitlePickerResults
          query={query}
          columnCount={columnCount}
          onSelect={onSelect}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {flexShrink: 1},
  field: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm},
});
