import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {TextField} from '@/components/base/TextField';
import {Sheet, type SheetProps} from '@/components/feedback/Sheet';
import {useUpdateSettings} from '@/hooks/account/useAccount';
import {spacing} from '@/styles/tokens';

const NAME_LENGTH = {min: 2, max: 24};
const CONTENT_HEIGHT = 190;

interface DisplayNameSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  displayName: string;
}

export function DisplayNameSheet({
  isOpen,
  displayName,
  onClose,
}: DisplayNameSheetProps): ReactNode {
  const {t} = useTranslation(['profile', 'common']);
  const updateSettings = useUpdateSettings();
  const [draft, setDraft] = useState<string | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const text = draft ?? displayName;
  const newName = text.normalize().replace(/\s+/g, ' ').trim();
  const isValid =
    newName.length >= NAME_LENGTH.min && newName.length <= NAME_LENGTH.max;

  function closeSheet(): void {
    setDraft(null);
    setHasSubmitted(false);
    onClose();
  }

  function saveName(): void {
    if (!isValid) {
      setHasSubmitted(true);
      return;
    }
    if (newName !== displayName) {
      updateSettings({displayName: newName});
    }
    closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      heading={t('name.heading')}
      contentHeight={CONTENT_HEIGHT}
      isDismissible={text === displayName}
      onClose={closeSheet}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}>
        <AppText color="secondaryText">{t('name.hint')}</AppText>
        <TextField
          label={t('name.label')}
          value={text}
          onChangeText={setDraft}
          onSubmitEditing={saveName}
          errorMessage={
            hasSubmitted && !isValid
              ? t('name.invalidLength', NAME_LENGTH)
              : undefined
          }
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <Button label={t('common:save')} onPress={saveName} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: {gap: 12, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md},
});
