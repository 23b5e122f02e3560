import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {StreamingService} from '@/services/api/generated/api';
import {Avatar} from '../base/Avatar';

interface StreamingServiceLogoProps {
  streamingService: StreamingService;
  size?: number;
}

export function StreamingServiceLogo({
  streamingService: {name, logoPath},
  size = 32,
}: StreamingServiceLogoProps): ReactNode {
  return (
    <View accessible role="img" aria-label={name}>
      <Avatar
        name={name}
        imagePath={logoPath}
        imageKind="logo"
        size={size}
        borderRadius={size / 4}
      />
    </View>
  );
}
