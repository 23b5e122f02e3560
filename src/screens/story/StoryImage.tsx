import {Image} from 'expo-image';
import {useState, type ReactNode} from 'react';
import {LANDSCAPE_ASPECT_RATIO} from '@/styles/tokens';

interface StoryImageProps {
  url: string | null;
  label?: string;
}

/** Fills the column at its own aspect ratio, and takes no space if it fails to load. */
export function StoryImage({url, label = ''}: StoryImageProps): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(LANDSCAPE_ASPECT_RATIO);
  const [hasFailed, setHasFailed] = useState(false);
  if (url === null || hasFailed) {
    return null;
  }
  return (
    <Image
      source={url}
      accessible={label !== ''}
      accessibilityLabel={label}
      onLoad={({source}) => setAspectRatio(source.width / source.height)}
      onError={() => setHasFailed(true)}
      style={{aspectRatio}}
    />
  );
}
