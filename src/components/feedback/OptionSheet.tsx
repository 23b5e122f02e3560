import {CheckCircleIcon} from '@solar-icons/react-native/bold/check-circle';
import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {createThemedStyles, useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';
import {AppText} from '../base/AppText';
import type {Option} from '../base/SegmentedControl';
import {Touchable} from '../base/Touchable';
import {Banner} from './Banner';
import {Sheet, type SheetProps} from './Sheet';

const ROW_HEIGHT = 52;
/** The half row shows that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 8.5;
const EMPTY_ROW_COUNT = 2;
/** Extra height for labels that large text wraps. */
const WRAPPED_LABEL_ROW_COUNT = 0.5;

export interface SheetOption<Value> extends Option<Value> {
  /** A logo or an icon before the label. */
  leading?: ReactNode;
}

interface OptionSheetProps<Value> extends Pick<
  SheetProps,
  'isOpen' | 'heading' | 'onClose'
> {
  options: SheetOption<Value>[];
  /** Shown while `options` is empty. */
  emptyMessage?: string;
  selectedValue: Value | undefined;
  onSelect(value: Value): void;
}

/** A single choice from a list. Choosing closes the sheet. */
export function OptionSheet<Value extends string | number>({
  options,
  emptyMessage,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const {isLargeText} = useScreenLayout();
  const rowCount =
    (options.length || EMPTY_ROW_COUNT) +
    (isLargeText ? WRAPPED_LABEL_ROW_COUNT : 0);

  function selectOption(value: Value): void {
    onSelect(value);
    sheetProps.onClose();
  }

  return (
    <Sheet
      contentHeight={
        Math.min(rowCount, MAX_VISIBLE_ROW_COUNT) * ROW_HEIGHT + spacing.md
      }
      {...sheetProps}>
      {options.length === 0 && emptyMessage !== undefined && (
        <Banner message={emptyMessage} />
      )}
      <ScrollView role="radiogroup" contentContainerStyle={styles.list}>
        {options.map(({value, label, leading}) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              label={label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOption(value)}
              style={[styles.row, isSelected && styles.selectedRow]}>
              {leading}
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                style={styles.label}>
                {label}
              </AppText>
              {isSelected && (
                <CheckCircleIcon size={22} color={colors.accent} />
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: {paddingHorizontal: spacing.sm, paddingBottom: spacing.md},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    borderRadius: 16,
  },
  selectedRow: {backgroundColor: colors.raisedSurface},
  label: {flex: 1},
}));
