import {CheckCircleIcon} from '@solar-icons/react-native/bold/check-circle';
import {CupStarIcon} from '@solar-icons/react-native/bold/cup-star';
import {DangerCircleIcon} from '@solar-icons/react-native/bold/danger-circle';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useAppDispatch, useAppSelector} from '@/hooks/store/useStore';
import {useEnqueueWrite} from '@/hooks/store/useWriteQueue';
import {dismissToast, type Toast} from '@/store/toastsSlice';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii, sizes, spacing} from '@/styles/tokens';
import {AppText} from '../base/AppText';
import {Button} from '../base/Button';

const TOAST_DURATION_MS = 5000;

const TONES = {
  success: {Icon: CheckCircleIcon, color: 'success'},
  error: {Icon: DangerCircleIcon, color: 'error'},
  reward: {Icon: CupStarIcon, color: 'warning'},
} as const;

function ToastRow({toast}: {toast: Toast}): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const {isLargeText} = useScreenLayout();
  const dispatch = useAppDispatch();
  const enqueueWrite = useEnqueueWrite();
  const {id, message, tone, undoWrite} = toast;
  const {Icon, color} = TONES[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(
      () => dispatch(dismissToast(id)),
      TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, id, message]);

  return (
    <Animated.View
      entering={FadeInDown}
      style={[styles.toast, !undoWrite && styles.passThrough]}>
      <Icon size={22} color={colors[color]} />
      <AppText
        variant="captionStrong"
        numberOfLines={3}
        style={[styles.message, isLargeText && styles.fullWidthMessage]}>
        {message}
      </AppText>
      {undoWrite && (
        <Button
          label={t('undo')}
          variant="link"
          isCompact
          onPress={() => {
            enqueueWrite(undoWrite);
            dispatch(dismissToast(id));
          }}
        />
      )}
    </Animated.View>
  );
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const {bottomPadding} = useScreenLayout();
  const toasts = useAppSelector(state => state.toasts);
  return (
    <View style={[styles.host, {bottom: bottomPadding + sizes.tabBar}]}>
      {toasts.map(toast => (
        <ToastRow key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  host: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    minHeight: 52,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  passThrough: {pointerEvents: 'none'},
  message: {flex: 1, paddingHorizontal: 12, paddingVertical: spacing.sm},
  fullWidthMessage: {minWidth: '85%'},
}));
