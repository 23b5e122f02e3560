import {FlagIcon} from '@solar-icons/react-native/linear/flag';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Touchable} from '@/components/base/Touchable';
import {useSessionStatus} from '@/hooks/account/useAccount';
import {useColors} from '@/styles/theme';
import {sizes} from '@/styles/tokens';

/** Hidden from a guest, because a report belongs to an account. */
export function ReportButton({onPress}: {onPress(): void}): ReactNode {
  const {t} = useTranslation('quiz');
  const colors = useColors();
  if (useSessionStatus() !== 'signedIn') {
    return null;
  }
  return (
    <Touchable label={t('report.open')} onPress={onPress} style={styles.button}>
      <FlagIcon size={20} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
