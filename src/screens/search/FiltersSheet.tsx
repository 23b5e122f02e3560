import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '@/components/base/Button';
import {Chip} from '@/components/base/Chip';
import {Sheet} from '@/components/feedback/Sheet';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {SectionHeader} from '@/components/layout/Section';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {spacing} from '@/styles/tokens';
import type {FilterControlProps} from './FilterChips';
import {countActiveFilters, FILTER_NAMES, setFilter} from './searchFilters';

const FILTER_ROW_HEIGHT = 88;
const FOOTER_HEIGHT = 86;

interface FiltersSheetProps extends FilterControlProps {
  isOpen: boolean;
  onClose(): void;
}

/** Every filter at once. A choice applies immediately, and a second press removes it. */
export function FiltersSheet({
  isOpen,
  filters,
  options,
  onChange,
  onClose,
}: FiltersSheetProps): ReactNode {
  const {t} = useTranslation('search');
  const {isLargeText} = useScreenLayout();
  const buttonStyle = !isLargeText && styles.inlineButton;
  const names = FILTER_NAMES.filter(name => options[name].length > 0);
  return (
    <Sheet
      isOpen={isOpen}
      heading={t('filters.heading')}
      contentHeight={names.length * FILTER_ROW_HEIGHT + FOOTER_HEIGHT}
      onClose={onClose}>
      <ScrollView>
        {names.map(name => {
          const selectedOption = options[name].find(
            ({value}) => value === filters[name],
          );
          return (
            <View key={name}>
              <SectionHeader
                heading={t(`filters.name.${name}`)}
                caption={selectedOption?.label}
              />
              <HorizontalList
                data={options[name]}
                keyExtractor={option => String(option.value)}
                renderItem={({item: option}) => (
                  <Chip
                    text={option.label}
                    isSelected={option === selectedOption}
                    onPress={() =>
                      onChange(
                        setFilter(
                          filters,
                          name,
                          option === selectedOption ? undefined : option.value,
                        ),
                      )
                    }
                  />
                )}
              />
            </View>
          );
        })}
      </ScrollView>
      <View style={[styles.footer, !isLargeText && styles.inlineFooter]}>
        {countActiveFilters(filters) > 0 && (
          <Button
            variant="secondary"
            label={t('filters.clear')}
            onPress={() => onChange({})}
            style={buttonStyle}
          />
        )}
        <Button
          label={t('filters.showResults')}
          onPress={() => onClose()}
          style={buttonStyle}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: {gap: spacing.sm, padding: spacing.gutter},
  inlineFooter: {flexDirection: 'row'},
  inlineButton: {flex: 1, paddingHorizontal: spacing.sm},
});
