import {DangerCircleIcon} from '@solar-icons/react-native/linear/danger-circle';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {createThemedStyles, useColors} from '@/styles/theme';
import {sizes, spacing} from '@/styles/tokens';
import {AppText} from '../base/AppText';
import {Touchable} from '../base/Touchable';

const MESSAGE_PADDING = 11;

interface BannerProps {
  message: string;
  action?: {label: string; onPress(): void};
}

/** A warning line across the page. It includes the gutter. */
export function Banner({message, action}: BannerProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const {isLargeText} = useScreenLayout();
  return (
    <View aria-live="polite" style={styles.banner}>
      <DangerCircleIcon size={18} color={colors.warning} />
      <View style={[styles.content, !isLargeText && styles.inlineContent]}>
        <AppText
          variant="captionStrong"
          color="warning"
          style={[styles.message, !isLargeText && styles.inlineMessage]}>
          {message}
        </AppText>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => action.onPress()}
            style={[styles.action, isLargeText && styles.stackedAction]}>
            <AppText variant="captionStrong">{action.label}</AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.raisedSurface,
  },
  content: {flex: 1},
  inlineContent: {flexDirection: 'row', alignItems: 'center', gap: 12},
  message: {paddingVertical: MESSAGE_PADDING},
  inlineMessage: {flex: 1},
  action: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  stackedAction: {marginTop: -MESSAGE_PADDING, marginBottom: spacing.xs},
}));
