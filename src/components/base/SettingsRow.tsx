import {AltArrowRightIcon} from '@solar-icons/react-native/linear/alt-arrow-right';
import {Children, type ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, useColors} from '@/styles/theme';
import {spacing, type ColorName} from '@/styles/tokens';
import {playSelectionHaptic} from '@/utils/haptics';
import {AppText} from './AppText';
import {Card} from './Card';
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
  const styles = useStyles();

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
  const styles = useStyles();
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
  const styles = useStyles();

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

interface SettingsGroupProps {
  heading?: string;
  children: ReactNode;
}

/** A card with a divider between its rows. It includes the gutter. */
export function SettingsGroup({
  heading,
  children,
}: SettingsGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {heading !== undefined && (
        <AppText
          role="heading"
          variant="overline"
          color="secondaryText"
          style={styles.heading}>
          {heading}
        </AppText>
      )}
      <Card style={styles.card}>
        <View style={styles.rows}>
          {Children.map(
            children,
            row => row && <View style={styles.divider}>{row}</View>,
          )}
        </View>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginVertical: 12,
  },
  heading: {marginLeft: spacing.xs},
  card: {padding: 0},
  // The card clips the first row's divider.
  rows: {marginTop: -1},
  divider: {borderTopWidth: 1, borderTopColor: colors.border},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  texts: {flex: 1},
  value: {maxWidth: '45%'},
}));
