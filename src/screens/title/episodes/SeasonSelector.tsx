import {useRef, type ComponentRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type LayoutChangeEvent, type ScrollView} from 'react-native';
import {Chip, ChipRow} from '@/components/base/Chip';
import type {SeasonSummary} from '@/services/api/generated/api';

/** Keeps the previous season's chip in view. */
const SELECTED_CHIP_OFFSET = 140;

interface SeasonSelectorProps {
  seasons: SeasonSummary[];
  selectedNumber: number;
  onSelect(seasonNumber: number): void;
}

/** It opens scrolled to the selected season. */
export function SeasonSelector({
  seasons,
  selectedNumber,
  onSelect,
}: SeasonSelectorProps): ReactNode {
  const {t} = useTranslation('title');
  const rowRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function scrollToChip({nativeEvent: {layout}}: LayoutChangeEvent): void {
    rowRef.current?.scrollTo({
      x: Math.max(0, layout.x - SELECTED_CHIP_OFFSET),
      animated: false,
    });
  }

  return (
    <ChipRow ref={rowRef}>
      {seasons.map(({seasonNumber}) => {
        const isSelected = seasonNumber === selectedNumber;
        return (
          <View
            key={seasonNumber}
            onLayout={isSelected ? scrollToChip : undefined}>
            <Chip
              text={
                seasonNumber === 0
                  ? t('seasons.specials')
                  : t('seasons.name', {seasonNumber})
              }
              isSelected={isSelected}
              onPress={() => onSelect(seasonNumber)}
            />
          </View>
        );
      })}
    </ChipRow>
  );
}
