import {TicketIcon} from '@solar-icons/react-native/bold/ticket';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LinkCard} from '@/components/base/LinkCard';
import {Banner} from '@/components/feedback/Banner';
import {useSessionStatus} from '@/hooks/account/useAccount';
import {useGuestMode} from '@/hooks/account/useSignIn';
import {useIsOnline} from '@/hooks/device/useIsOnline';
import {useIsUploadPending} from '@/hooks/quiz/useMatchSummary';
import {useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';

/** Says what an on-device match is waiting for: an account or a connection. */
export function UploadNotice({matchId}: {matchId: string}): ReactNode {
  const {t} = useTranslation('quiz');
  const colors = useColors();
  const {exitGuestMode} = useGuestMode();
  const isOnline = useIsOnline();
  const isUploadPending = useIsUploadPending(matchId);

  if (useSessionStatus() === 'guest') {
    return (
      <LinkCard
        leading={<TicketIcon size={28} color={colors.accent} />}
        heading={t('result.guestHeading')}
        caption={t('result.guestCaption')}
        onPress={exitGuestMode}
        style={styles.card}
      />
    );
  }
  return (
    isUploadPending &&
    !isOnline && <Banner message={t('result.uploadPending')} />
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: spacing.gutter, marginTop: 10},
});
