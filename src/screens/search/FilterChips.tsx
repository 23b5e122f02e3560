import {CloseCircleIcon} from '@solar-icons/react-native/bold/close-circle';
import {AltArrowDownIcon} from '@solar-icons/react-native/linear/alt-arrow-down';
import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, type ScrollView} from 'react-native';
import {Chip, ChipRow} from '@/components/base/Chip';
import {OptionSheet} from '@/components/feedback/OptionSheet';
import {
  FILTER_NAMES,
  setFilter,
  type FilterName,
  type SearchFilters,
} from './searchFilters';
import type {FilterOptions} from './useFilterOptions';

export interface FilterControlProps {
  filters: SearchFilters;
  options: FilterOptions;
  onChange(filters: SearchFilters): void;
}

/** Active filters come first, where they stay in view, and a press removes them. The others open their options. */
export function FilterChips({
  filters,
  options,
  onChange,
}: FilterControlProps): ReactNode {
  const {t} = useTranslation('search');
  const [sheet, setSheet] = useState<{name: FilterName; isOpen: boolean}>({
    name: 'type',
    isOpen: false,
  });
  const rowRef = useRef<ComponentRef<typeof ScrollView>>(null);

  useEffect(() => {
    rowRef.current?.scrollTo({x: 0, animated: false});
  }, [filters]);

  function openSheet(name: FilterName): void {
    Keyboard.dismiss();
    setSheet({name, isOpen: true});
  }

  function getChipText(name: FilterName): string {
    return (
      options[name].find(({value}) => value === filters[name])?.label ??
      t(`filters.name.${name}`)
    );
  }

  return (
    <>
      <ChipRow ref={rowRef}>
        {FILTER_NAMES.filter(name => filters[name]).map(name => (
          <Chip
            key={name}
            role="button"
            text={getChipText(name)}
            label={t('filters.remove', {label: getChipText(name)})}
            isSelected
            trailingIcon={CloseCircleIcon}
            onPress={() => onChange(setFilter(filters, name, undefined))}
          />
        ))}
        {FILTER_NAMES.filter(name => !filters[name]).map(name => (
          <Chip
            key={name}
            role="button"
            text={getChipText(name)}
            isSelected={false}
            trailingIcon={AltArrowDownIcon}
            onPress={() => openSheet(name)}
          />
        ))}
      </ChipRow>
      <OptionSheet
        key={sheet.name}
        isOpen={sheet.isOpen}
        heading={t(`filters.name.${sheet.name}`)}
        options={options[sheet.name]}
        emptyMessage={t('filters.unavailable')}
        selectedValue={filters[sheet.name]}
        onSelect={value => onChange(setFilter(filters, sheet.name, value))}
        onClose={() => setSheet({...sheet, isOpen: false})}
      />
    </>
  );
}
