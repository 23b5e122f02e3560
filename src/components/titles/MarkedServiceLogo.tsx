import {CheckCircleIcon} from '@solar-icons/react-native/bold/check-circle';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {StreamingService} from '@/services/api/generated/api';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii} from '@/styles/tokens';
import {StreamingServiceLogo} from './StreamingServiceLogo';

const MAX_MARK_SIZE = 22;

interface MarkedServiceLogoProps {
  streamingService: StreamingService;
  size: number;
  isMarked: boolean;
}

/** A logo with a check mark for the user's own service. Decorative: its control's label states both. */
export function MarkedServiceLogo({
  streamingService,
  size,
  isMarked,
}: MarkedServiceLogoProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden>
      <StreamingServiceLogo streamingService={streamingService} size={size} />
      {isMarked && (
        <View style={styles.mark}>
          <CheckCircleIcon
            size={Math.min(size / 2, MAX_MARK_SIZE)}
            color={colors.success}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
}));
