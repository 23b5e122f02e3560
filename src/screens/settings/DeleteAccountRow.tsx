import {TrashBinTrashIcon} from '@solar-icons/react-native/bold/trash-bin-trash';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsRow} from '@/components/base/SettingsRow';
import {ConfirmDialog} from '@/components/feedback/ConfirmDialog';
import {useDeleteAccount} from '@/hooks/account/useDeleteAccount';
import {getErrorMessage} from '@/utils/apiErrors';

export function DeleteAccountRow(): ReactNode {
  const {t} = useTranslation('settings');
  const deletion = useDeleteAccount();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function closeDialog(): void {
    // A request that has been sent cannot be cancelled.
    if (!deletion.isPending) {
      deletion.reset();
      setIsDialogOpen(false);
    }
  }

  return (
    <>
      <SettingsRow
        icon={TrashBinTrashIcon}
        label={t('deleteAccount.label')}
        isDestructive
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        icon={TrashBinTrashIcon}
        heading={t('deleteAccount.heading')}
        message={t('deleteAccount.message')}
        errorMessage={
          deletion.isError ? getErrorMessage(deletion.error) : undefined
        }
        confirmLabel={t('deleteAccount.confirm')}
        isDestructive
        isBusy={deletion.isPending}
        onConfirm={deletion.mutate}
        onCancel={closeDialog}
      />
    </>
  );
}
