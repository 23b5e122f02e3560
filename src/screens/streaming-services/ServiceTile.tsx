import type {ReactNode} from 'react';
import {AppText} from '@/components/base/AppText';
import {TouchableCard} from '@/components/base/Card';
import {MarkedServiceLogo} from '@/components/titles/MarkedServiceLogo';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {StreamingService} from '@/services/api/generated/api';
import {applyOpacity} from '@/styles/colorUtils';
import {createThemedStyles} from '@/styles/theme';
import {spacing} from '@/styles/tokens';

const PHONE_SIZES = {minHeight: 116, paddingVertical: spacing.md, logoSize: 56};
const TABLET_SIZES = {
  minHeight: 162,
  paddingVertical: spacing.lg,
  logoSize: 86,
};

export function useServiceTileSizes(): typeof PHONE_SIZES {
  return useScreenLayout().isTablet ? TABLET_SIZES : PHONE_SIZES;
}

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
  const {logoSize, ...tileSizes} = useServiceTileSizes();
  return (
    <TouchableCard
      role="checkbox"
      label={service.name}
      aria-checked={isSelected}
      onPress={() => onToggle()}
      style={[
        styles.tile,
        isSelected && styles.selectedTile,
        {width, ...tileSizes},
      ]}>
      <MarkedServiceLogo
        streamingService={service}
        size={logoSize}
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
    paddingHorizontal: spacing.xs,
  },
  selectedTile: {
    borderColor: colors.success,
    backgroundColor: applyOpacity(colors.green, 0.14),
  },
}));
