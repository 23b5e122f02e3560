import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, View} from 'react-native';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii, sizes, spacing} from '@/styles/tokens';
import {AppText} from '../base/AppText';
import {Button} from '../base/Button';
import {Card} from '../base/Card';
import type {IconComponent} from '../base/IconComponent';

interface ConfirmDialogProps {
  isOpen: boolean;
  icon: IconComponent;
  heading: string;
  message: string;
  errorMessage?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  isOpen,
  icon: Icon,
  heading,
  message,
  errorMessage,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const {isLargeText, topPadding} = useScreenLayout();
  const paddingHorizontal = isLargeText ? 12 : spacing.lg;
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={heading}
      onRequestClose={() => onCancel()}>
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={[
          styles.centered,
          {paddingHorizontal, paddingVertical: topPadding},
        ]}
        alwaysBounceVertical={false}>
        <Card style={[styles.dialog, {paddingHorizontal}]}>
          {!isLargeText && (
            <View style={styles.iconCircle}>
              <Icon
                size={28}
                color={isDestructive ? colors.error : colors.accent}
              />
            </View>
          )}
          <AppText role="heading" variant="headline" align="center">
            {heading}
          </AppText>
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
          {errorMessage !== undefined && (
            <AppText
              role="alert"
              variant="captionStrong"
              color="error"
              align="center">
              {errorMessage}
            </AppText>
          )}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isBusy={isBusy}
            onPress={() => onConfirm()}
            style={styles.confirmButton}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={() => onCancel()}
          />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: {backgroundColor: colors.scrim},
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.sheet,
  },
  iconCircle: {
    alignSelf: 'center',
    padding: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.raisedSurface,
  },
  confirmButton: {marginTop: spacing.md},
}));
