import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Glow} from '@/components/base/Glow';
import {Gradient} from '@/components/base/Gradient';
import type {IconComponent} from '@/components/base/IconComponent';
import {useColors} from '@/styles/theme';

export function IconBadge({icon: Icon}: {icon: IconComponent}): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.container}>
      <Glow color={colors.violet} opacity={0.4} style={styles.glow} />
      <View style={styles.badge}>
        <Gradient direction="diagonal" style={StyleSheet.absoluteFill} />
        <View>
          <Icon size={36} color={colors.onColor} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center', marginTop: 12},
  glow: {width: 150, height: 112},
  badge: {padding: 18, borderRadius: 24, overflow: 'hidden'},
});
