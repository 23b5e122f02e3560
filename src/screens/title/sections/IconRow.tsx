import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {IconTile, type IconAppearance} from '@/components/base/IconTile';
import {spacing} from '@/styles/tokens';

interface IconRowProps extends IconAppearance {
  heading: string;
  caption: string;
}

export function IconRow({
  icon,
  iconColor,
  heading,
  caption,
}: IconRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} iconColor={iconColor} size={42} />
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
  texts: {flex: 1, paddingRight: spacing.xs},
});
