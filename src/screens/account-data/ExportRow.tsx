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
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {ExportFormat} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';

const APPEARANCE = {
  csv: {icon: BookmarkIcon, variant: 'primary'},
  json: {icon: BookIcon, variant: 'secondary'},
} as const;

export function ExportRow({format}: {format: ExportFormat}): ReactNode {
  const {t} = useTranslation('history');
  const {isTablet} = useScreenLayout();
  const {isPending, errorMessage, shareExport} = useAccountExport(format);
  const {icon, variant} = APPEARANCE[format];
  return (
    <View style={isTablet && styles.tabletRow}>
      <View style={styles.description}>
        <SettingsRow
          icon={icon}
          label={t(`export.${format}.label`)}
          description={t(`export.${format}.description`)}
        />
      </View>
      <View style={[styles.action, isTablet && styles.tabletAction]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  action: {gap: spacing.sm, paddingHorizontal: 14, paddingBottom: 14},
  description: {flexGrow: 1, flexShrink: 1},
  tabletRow: {flexDirection: 'row', alignItems: 'center'},
  tabletAction: {width: '36%', paddingTop: 14},
});
