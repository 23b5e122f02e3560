import {TrashBinTrashIcon} from '@solar-icons/react-native/linear/trash-bin-trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {IconButton} from '@/components/base/IconButton';
import {createThemedStyles} from '@/styles/theme';
import {radii, sizes, spacing} from '@/styles/tokens';
import type {RatingForm} from './useRatingForm';

/** A confirmation replaces the buttons: iOS cannot dismiss a dialog and its sheet together. */
export function RatingFooter({form}: {form: RatingForm}): ReactNode {
  const {t} = useTranslation(['rating', 'common']);
  const styles = useStyles();
  const {pendingAction} = form;

  if (pendingAction !== null) {
    return (
      <View style={styles.confirmation}>
        <View accessible role="alert" aria-live="polite">
          <AppText variant="subtitle">{t(`${pendingAction}.heading`)}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t(`${pendingAction}.message`)}
          </AppText>
        </View>
        <View style={styles.buttons}>
          <Button
            label={t(`${pendingAction}.cancel`)}
            variant="neutral"
            isCompact
            onPress={() => form.updateForm({pendingAction: null})}
            style={styles.wideButton}
          />
          <Button
            label={t(`${pendingAction}.confirm`)}
            variant="destructive"
            isCompact
            onPress={
              pendingAction === 'delete' ? form.deleteRating : form.closeForm
            }
            style={styles.wideButton}
          />
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.buttons, styles.footer]}>
      {form.hasSavedRating && (
        <IconButton
          icon={TrashBinTrashIcon}
          label={t('delete.action')}
          color="error"
          size={sizes.button}
          onPress={() => form.updateForm({pendingAction: 'delete'})}
        />
      )}
      <Button
        label={t('common:save')}
        onPress={form.saveRating}
        style={styles.wideButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {padding: spacing.gutter, paddingTop: spacing.sm},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  wideButton: {flexGrow: 1},
  confirmation: {
    gap: 12,
    margin: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.raisedSurface,
  },
}));
