import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii} from '@/styles/tokens';
import type {ImageKind} from '@/utils/getImageUrl';
import {getInitials} from '@/utils/getInitials';
import {RemoteImage} from '../artwork/RemoteImage';
import {TintFill} from '../artwork/TintFill';
import {AppText} from './AppText';

interface AvatarProps {
  name: string;
  size: number;
  imagePath?: string | null;
  imageKind?: ImageKind;
  borderRadius?: number;
}

/** An image over the name's initials, which show when the image is missing. */
export function Avatar({
  name,
  size,
  imagePath = null,
  imageKind = 'profile',
  borderRadius = radii.pill,
}: AvatarProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.avatar, {width: size, height: size, borderRadius}]}>
      <TintFill seed={name} />
      <AppText
        variant="bodyStrong"
        color="onColor"
        allowFontScaling={false}
        style={{fontSize: size * 0.35, lineHeight: size * 0.5}}>
        {getInitials(name)}
      </AppText>
      <RemoteImage path={imagePath} kind={imageKind} width={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
