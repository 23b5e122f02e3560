import {AltArrowRightIcon} from '@solar-icons/react-native/linear/alt-arrow-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useColors} from '@/styles/theme';
import {spacing, type ColorName} from '@/styles/tokens';
import {playSelectionHaptic} from '@/utils/haptics';
import {AppText} from './AppText';
import type {IconComponent} from './IconComponent';
import {IconTile} from './IconTile';
import {SwitchIndicator} from './SwitchIndicator';
import {Touchable} from './Touchable';

interface RowContentProps {
  icon: IconComponent;
  iconColor?: ColorName;
  label: string;
  description?: string;
  /** The current choice or a count, at the right. */
  value?: string;
  isDestructive?: boolean;
}

/** With large text, the value goes under the label and the description takes the row's full width. */
function RowContent({
  icon,
  iconColor = 'accent',
  label,
  description,
  value,
  isDestructive,
  trailing,
}: RowContentProps & {trailing?: ReactNode}): ReactNode {
  const {isLargeText} = useScreenLayout();
  const descriptionText = description !== undefined && (
    <AppText variant="caption" color="secondaryText">
      {description}
    </AppText>
  );
  const valueText = value !== undefined && (
    <AppText color="secondaryText" style={!isLargeText && styles.inlineValue}>
      {value}
    </AppText>
  );
  return (
    <>
      <View style={styles.line}>
        <IconTile
          icon={icon}
          iconColor={isDestructive ? 'error' : iconColor}
          size={36}
        />
        <View style={styles.texts}>
          <AppText
            variant="bodyStrong"
            color={isDestructive ? 'error' : 'text'}>
            {label}
          </AppText>
          {isLargeText ? valueText : descriptionText}
        </View>
        {!isLargeText && valueText}
        {trailing}
      </View>
      {isLargeText && descriptionText}
    </>
  );
}

interface SettingsRowProps extends RowContentProps {
  role?: 'button' | 'link';
  /** Without it, the row only informs. */
  onPress?(): void;
}

export function SettingsRow({
  role = 'button',
  onPress,
  ...content
}: SettingsRowProps): ReactNode {
  const colors = useColors();
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      role={role}
      label={[content.label, content.value].filter(Boolean).join(', ')}
      accessibilityHint={content.description}
      onPress={() => onPress()}
      style={styles.row}>
      <RowContent
        {...content}
        trailing={<AltArrowRightIcon size={18} color={colors.secondaryText} />}
      />
    </Touchable>
  );
}

interface SettingsSwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SettingsSwitchRow({
  isOn,
  onChange,
  ...content
}: SettingsSwitchRowProps): ReactNode {
  function toggleSwitch(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      label={content.label}
      aria-checked={isOn}
      accessibilityHint={content.description}
      onPress={toggleSwitch}
      style={styles.row}>
      <RowContent {...content} trailing={<SwitchIndicator isOn={isOn} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.xs, paddingHorizontal: 14, paddingVertical: 12},
  line: {flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1},
  inlineValue: {maxWidth: '45%', textAlign: 'right'},
});
