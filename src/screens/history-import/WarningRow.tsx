import {FlashList} from '@shopify/flash-list';
import {DangerCircleIcon} from '@solar-icons/react-native/bold/danger-circle';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/base/AppText';
import {SettingsRow} from '@/components/base/SettingsRow';
import {Sheet} from '@/components/feedback/Sheet';
import type {HistoryWarning} from '@/services/api/generated/api';
import {createThemedStyles} from '@/styles/theme';
import {spacing} from '@/styles/tokens';

const DESCRIPTION_HEIGHT = 80;
const ROW_HEIGHT = 50;
const MAX_VISIBLE_ROW_COUNT = 6;

/** A count that opens the names of the affected titles. */
export function WarningRow({
  warning: {type, titleNames},
}: {
  warning: HistoryWarning;
}): ReactNode {
  const {t} = useTranslation('history');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`note.${type}.label`, {count: titleNames.length});
  const description = t(`note.${type}.description`);
  return (
    <>
      <SettingsRow
        icon={DangerCircleIcon}
        iconColor="warning"
        label={label}
        description={description}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        heading={label}
        contentHeight={
          DESCRIPTION_HEIGHT +
          ROW_HEIGHT * Math.min(titleNames.length, MAX_VISIBLE_ROW_COUNT)
        }
        onClose={() => setIsOpen(false)}>
        <FlashList
          data={titleNames}
          ListHeaderComponent={
            <AppText color="secondaryText" style={styles.description}>
              {description}
            </AppText>
          }
          renderItem={({item: name}) => (
            <AppText variant="bodyStrong" style={styles.name}>
              {name}
            </AppText>
          )}
          contentContainerStyle={styles.list}
        />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: {paddingHorizontal: spacing.gutter},
  description: {paddingBottom: spacing.md},
  name: {paddingVertical: 14, borderTopWidth: 1, borderColor: colors.border},
}));
