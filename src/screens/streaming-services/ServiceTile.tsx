import type {ReactNode} from 'react';
import {AppText} from '@/components/base/AppText';
import {TouchableCard} from '@/components/base/Card';
import {MarkedServiceLogo} from '@/components/titles/MarkedServiceLogo';
import type {StreamingService} from '@/services/api/generated/api';
import {applyOpacity} from '@/styles/colorUtils';
import {createThemedStyles} from '@/styles/theme';
import {spacing} from '@/styles/tokens';

export const MIN_TILE_HEIGHT = 116;

interface ServiceTileProps {
  service: StreamingService;
  width: number;
  isSelected: boolean;
  onToggle(): void;
}

export function ServiceTile({
  service,
  width,
  isSelected,
  onToggle,
}: ServiceTileProps): ReactNode {
  const styles = useStyles();
  return (
    <TouchableCard
      role="checkbox"
      label={service.name}
      aria-checked={isSelected}
      onPress={() => onToggle()}
      style={[styles.tile, isSelected && styles.selectedTile, {width}]}>
      <MarkedServiceLogo
        streamingService={service}
        size={56}
        isMarked={isSelected}
      />
      <AppText
        variant="captionStrong"
        color={isSelected ? 'text' : 'secondaryText'}
        align="center"
        numberOfLines={3}>
        {service.name}
      </AppText>
    </TouchableCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TILE_HEIGHT,
    paddingHorizontal: spacing.xs,
  },
  selectedTile: {
    borderColor: colors.success,
    backgroundColor: applyOpacity(colors.green, 0.14),
  },
}));
