import {AltArrowRightIcon} from '@solar-icons/react-native/linear/alt-arrow-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '@/styles/theme';
import type {ColorName} from '@/styles/tokens';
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

function RowContent({
  icon,
  iconColor = 'accent',
  label,
  description,
  value,
  isDestructive,
}: RowContentProps): ReactNode {
  return (
    <>
      <IconTile
        icon={icon}
        iconColor={isDestructive ? 'error' : iconColor}
        size={36}
      />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="secondaryText" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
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
      <RowContent {...content} />
      <AltArrowRightIcon size={18} color={colors.secondaryText} />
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
      <RowContent {...content} />
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  texts: {flex: 1},
  value: {maxWidth: '45%'},
});
