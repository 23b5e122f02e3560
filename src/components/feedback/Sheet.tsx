import {CloseIcon} from '@solar-icons/react-native/linear/close';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  type ComponentRef,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {createThemedStyles} from '@/styles/theme';
import {MAX_BAR_FONT_SCALE, radii, sizes, spacing} from '@/styles/tokens';
import {AppText} from '../base/AppText';
import {IconButton} from '../base/IconButton';

const SLIDE_DURATION_MS = 220;
const HANDLE_AND_HEADER_HEIGHT = 78;

export interface SheetProps {
  isOpen: boolean;
  heading: string;
  /** At the default text size. The sheet shrinks to fit a small screen or the keyboard, so the content must scroll. */
  contentHeight: number;
  /** When false, only the close button and Android's back button call `onClose`. */
  isDismissible?: boolean;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({
  isOpen,
  heading,
  contentHeight,
  isDismissible = true,
  onClose,
  children,
}: SheetProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {fontScale} = useScreenLayout();
  // About half of a sheet's height is text.
  const scaledHeight = (contentHeight * (1 + fontScale)) / 2;
  const slideDurationMs = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  const sheetRef = useRef<ComponentRef<typeof RBSheet>>(null);

  useEffect(() => {
    const sheet = sheetRef.current;
    if (isOpen) {
      return () => sheet?.close();
    }
  }, [isOpen]);

  // RBSheet reads `height` only in `open`, so a new height needs another call.
  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.open();
    }
  }, [isOpen, scaledHeight]);

  // After a drag, RBSheet calls the `onClose` of its first render.
  const onDismissRef = useRef<() => void>(undefined);
  // With reduced motion, `close` above calls back synchronously, so this effect must run first.
  useLayoutEffect(() => {
    onDismissRef.current = isOpen ? onClose : undefined;
  }, [isOpen, onClose]);

  return (
    <RBSheet
      ref={sheetRef}
      height={HANDLE_AND_HEADER_HEIGHT + scaledHeight + insets.bottom}
      openDuration={slideDurationMs}
      closeDuration={slideDurationMs}
      draggable={isDismissible}
      closeOnPressMask={isDismissible}
      onClose={() => onDismissRef.current?.()}
      customModalProps={{
        'aria-label': heading,
        onRequestClose: onClose,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
      }}
      customStyles={{
        wrapper: [styles.scrim, {paddingTop: insets.top + spacing.md}],
        container: [styles.sheet, {paddingBottom: insets.bottom}],
        draggableIcon: styles.handle,
      }}>
      <View
        style={[styles.header, !isDismissible && styles.headerWithoutHandle]}>
        <AppText
          role="heading"
          variant="section"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.heading}>
          {heading}
        </AppText>
        <IconButton
          icon={CloseIcon}
          label={t('close')}
          onPress={() => onClose()}
        />
      </View>
      {children}
    </RBSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: {backgroundColor: colors.scrim},
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    maxWidth: sizes.maxSheetWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {backgroundColor: colors.border},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  headerWithoutHandle: {marginTop: 25},
  heading: {flex: 1},
}));
