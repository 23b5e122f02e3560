import {CloseCircleIcon} from '@solar-icons/react-native/bold/close-circle';
import {AltArrowDownIcon} from '@solar-icons/react-native/linear/alt-arrow-down';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Chip} from '@/components/base/Chip';
import type {Option} from '@/components/base/SegmentedControl';
import {OptionSheet} from '@/components/feedback/OptionSheet';
import type {FilterName, FilterValue} from './searchFilters';

interface FilterChipProps {
  name: FilterName;
  options: Option<FilterValue>[];
  value: FilterValue | undefined;
  onChange(value: FilterValue | undefined): void;
}

/** Opens the filter's options, or removes the filter when it is active. */
export function FilterChip({
  name,
  options,
  value,
  onChange,
}: FilterChipProps): ReactNode {
  const {t} = useTranslation('search');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const heading = t(`filters.name.${name}`);
  const text = options.find(option => option.value === value)?.label ?? heading;
  const isActive = value !== undefined;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Chip
        role="button"
        text={text}
        label={isActive ? t('filters.remove', {label: text}) : text}
        isSelected={isActive}
        trailingIcon={isActive ? CloseCircleIcon : AltArrowDownIcon}
        onPress={isActive ? () => onChange(undefined) : openSheet}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        heading={heading}
        options={options}
        emptyMessage={t('filters.unavailable')}
        selectedValue={value}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
