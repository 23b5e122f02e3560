import {Image} from 'expo-image';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '@/styles/tokens';
import {AppText} from './AppText';

interface WordmarkProps {
  /** The side of the square mark; the name scales with it. */
  size: number;
  color?: ColorName;
}

export function Wordmark({size, color}: WordmarkProps): ReactNode {
  return (
    <View style={[styles.row, {gap: size / 5}]}>
      <Image
        source={require('@/assets/images/mark.png')}
        accessibilityLabel=""
        style={{width: size, height: size}}
      />
      <AppText
        role="heading"
        variant="display"
        color={color}
        allowFontScaling={false}
        style={{fontSize: size * 0.84, lineHeight: size}}>
        Matinê
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});
