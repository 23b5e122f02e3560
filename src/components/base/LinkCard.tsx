import {AltArrowRightIcon} from '@solar-icons/react-native/linear/alt-arrow-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '@/styles/theme';
import {AppText} from './AppText';
import {TouchableCard} from './Card';
import type {TouchableProps} from './Touchable';

interface LinkCardProps extends Omit<TouchableProps, 'label' | 'children'> {
  /** An icon, a logo or a small poster. */
  leading: ReactNode;
  heading: string;
  caption: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function LinkCard({
  leading,
  heading,
  caption,
  trailing,
  style,
  ...touchableProps
}: LinkCardProps): ReactNode {
  const colors = useColors();
  return (
    <TouchableCard
      label={`${heading}, ${caption}`}
      style={[styles.card, style]}
      {...touchableProps}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{heading}</AppText>
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      </View>
      {trailing ?? <AltArrowRightIcon size={20} color={colors.secondaryText} />}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  texts: {flex: 1},
});
