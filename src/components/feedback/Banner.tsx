import {DangerCircleIcon} from '@solar-icons/react-native/linear/danger-circle';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, useColors} from '@/styles/theme';
import {sizes, spacing} from '@/styles/tokens';
import {AppText} from '../base/AppText';
import {Touchable} from '../base/Touchable';

interface BannerProps {
  message: string;
  action?: {label: string; onPress(): void};
}

/** A warning line across the page. It includes the gutter. */
export function Banner({message, action}: BannerProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-live="polite" style={styles.banner}>
      <DangerCircleIcon size={18} color={colors.warning} />
      <AppText variant="captionStrong" color="warning" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}>
          <AppText variant="captionStrong">{action.label}</AppText>
        </Touchable>
      )}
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
  message: {flex: 1, paddingVertical: 11},
  action: {minHeight: sizes.touchTarget, justifyContent: 'center'},
}));
