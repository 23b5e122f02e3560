import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import type {IconComponent} from '@/components/base/IconComponent';
import {applyOpacity} from '@/styles/colorUtils';
import {useColors} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';

interface IconRowProps {
  icon: IconComponent;
  iconColor: 'accent' | 'warning' | 'secondaryText';
  heading: string;
  caption: string;
}

export function IconRow({
  icon: Icon,
  iconColor,
  heading,
  caption,
}: IconRowProps): ReactNode {
  const color = useColors()[iconColor];
  return (
    <View accessible style={styles.row}>
      <View style={[styles.tile, {backgroundColor: applyOpacity(color, 0.14)}]}>
        <Icon size={22} color={color} />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{heading}</AppText>
        {caption !== '' && (
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: spacing.sm,
  },
  tile: {padding: 10, borderRadius: radii.poster},
  texts: {flex: 1},
});
