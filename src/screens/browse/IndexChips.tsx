import {useRef, type ComponentRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {Chip, ChipRow} from '@/components/base/Chip';
import {INDEX_NAMES, type IndexName} from '@/components/browse/indexNames';

interface IndexChipsProps {
  selectedName: IndexName;
  onSelect(indexName: IndexName): void;
}

export function IndexChips({
  selectedName,
  onSelect,
}: IndexChipsProps): ReactNode {
  const {t} = useTranslation('browse');
  const rowRef = useRef<ComponentRef<typeof ScrollView>>(null);

  // The screen can open on one of the last chips, which overflow a phone's width.
  function revealSelectedChip(): void {
    if (INDEX_NAMES.indexOf(selectedName) > INDEX_NAMES.length / 2) {
      rowRef.current?.scrollToEnd({animated: false});
    }
  }

  return (
    <View onLayout={revealSelectedChip} style={styles.chips}>
      <ChipRow ref={rowRef}>
        {INDEX_NAMES.map(indexName => (
          <Chip
            key={indexName}
            text={t(`index.${indexName}`)}
            isSelected={indexName === selectedName}
            onPress={() => onSelect(indexName)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({chips: {marginBottom: 12}});
