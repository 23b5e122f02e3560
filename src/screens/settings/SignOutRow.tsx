import {Logout2Icon} from '@solar-icons/react-native/bold/logout-2';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsRow} from '@/components/base/SettingsRow';
import {ConfirmDialog} from '@/components/feedback/ConfirmDialog';
import {useSignOut} from '@/hooks/account/useSignOut';

export function SignOutRow(): ReactNode {
  const {t} = useTranslation('settings');
  const {unsentWriteCount, signOut} = useSignOut();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasUnsentWrites = unsentWriteCount > 0;
  return (
    <>
      <SettingsRow
        icon={Logout2Icon}
        iconColor="secondaryText"
        label={t('signOut.label')}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        icon={Logout2Icon}
        heading={t('signOut.heading')}
        message={
          hasUnsentWrites
            ? t('signOut.unsentWarning', {count: unsentWriteCount})
            : t('signOut.message')
        }
        confirmLabel={t(
          hasUnsentWrites ? 'signOut.confirmDiscard' : 'signOut.confirm',
        )}
        isDestructive={hasUnsentWrites}
        onConfirm={signOut}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
