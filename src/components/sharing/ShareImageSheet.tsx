import {ShareIcon} from '@solar-icons/react-native/linear/share';
import {useRef, type ComponentRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useShareImage} from '@/hooks/device/useShareImage';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {radii, spacing} from '@/styles/tokens';
import {AppText} from '../base/AppText';
import {Button} from '../base/Button';
import {Sheet} from '../feedback/Sheet';
import {CANVAS_HEIGHT, CANVAS_WIDTH, ShareCanvas} from './ShareCanvas';

const PREVIEW_SCREEN_FRACTION = 0.54;
const FOOTER_HEIGHT = 116;

interface ShareImageSheetProps {
  isOpen: boolean;
  onClose(): void;
  /**
   * Laid out on a dark 360×640 canvas whose lowest 80 points hold the wordmark.
   * The canvas cannot grow, so its text sets `allowFontScaling={false}`.
   */
  children: ReactNode;
}

/** Previews a 9:16 card and shares it as a 1080×1920 image. */
export function ShareImageSheet({
  isOpen,
  onClose,
  children,
}: ShareImageSheetProps): ReactNode {
  const {t} = useTranslation('title');
  const {screenHeight} = useScreenLayout();
  const canvasRef = useRef<ComponentRef<typeof View>>(null);
  const {mutate: shareImage, isPending, isError} = useShareImage();
  const previewHeight = Math.min(
    screenHeight * PREVIEW_SCREEN_FRACTION,
    CANVAS_HEIGHT,
  );
  const scale = previewHeight / CANVAS_HEIGHT;

  return (
    <Sheet
      isOpen={isOpen}
      heading={t('share.heading')}
      contentHeight={previewHeight + FOOTER_HEIGHT}
      onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <View
          style={[
            styles.preview,
            {width: CANVAS_WIDTH * scale, height: previewHeight},
          ]}>
          {/* The captured copy lies under the preview, so that the preview's scale cannot affect the image. */}
          <View aria-hidden style={styles.capturedCopy}>
            <ShareCanvas ref={canvasRef}>{children}</ShareCanvas>
          </View>
          <View style={{transform: [{scale}]}}>
            <ShareCanvas>{children}</ShareCanvas>
          </View>
        </View>
        <AppText
          role={isError ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={isError ? 'error' : 'secondaryText'}
          align="center">
          {t(isError ? 'share.failed' : 'share.caption')}
        </AppText>
        <Button
          label={t('share.action')}
          icon={ShareIcon}
          isBusy={isPending}
          onPress={() => shareImage(canvasRef, {onSuccess: () => onClose()})}
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  preview: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  // Clipped to the preview's middle, or it would show through the antialiased edge.
  capturedCopy: {
    position: 'absolute',
    width: '50%',
    height: '50%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
