import {BookIcon} from '@solar-icons/react-native/bold/book';
import {BookmarkIcon} from '@solar-icons/react-native/bold/bookmark';
import {ShareIcon} from '@solar-icons/react-native/linear/share';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {SettingsRow} from '@/components/base/SettingsRow';
import {useAccountExport} from '@/hooks/account/useAccountExport';
import type {ExportFormat} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';

const APPEARANCE = {
  csv: {icon: BookmarkIcon, variant: 'primary'},
  json: {icon: BookIcon, variant: 'secondary'},
} as const;

export function ExportRow({format}: {format: ExportFormat}): ReactNode {
  const {t} = useTranslation('history');
  const {isPending, errorMessage, shareExport} = useAccountExport(format);
  const {icon, variant} = APPEARANCE[format];
  return (
    <>
      <SettingsRow
        icon={icon}
        label={t(`export.${format}.label`)}
        description={t(`export.${format}.description`)}
      />
      <View style={styles.action}>
        <Button
          isCompact
          variant={variant}
          icon={ShareIcon}
          label={t(`export.${format}.action`)}
          isBusy={isPending}
          onPress={shareExport}
        />
        {errorMessage !== null && (
          <AppText role="alert" variant="caption" color="error" align="center">
            {errorMessage}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  action: {gap: spacing.sm, paddingHorizontal: 14, paddingBottom: 14},
});
