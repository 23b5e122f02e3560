import {TicketIcon} from '@solar-icons/react-native/bold/ticket';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useGuestMode} from '@/hooks/account/useSignIn';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {Button} from '../base/Button';
import {DetailHeader} from '../layout/DetailHeader';
import {Screen} from '../layout/Screen';
import {ScrollContent} from '../layout/ScrollContent';
import {TabHeader} from '../layout/TabHeader';
import {EmptyState} from './EmptyState';

/** What a guest sees instead of a screen that needs an account. */
export function SignInPrompt({
  hasBackButton,
}: {
  hasBackButton: boolean;
}): ReactNode {
  const {t} = useTranslation('auth');
  const navigation = useStackNavigation();
  const {exitGuestMode} = useGuestMode();
  return (
    <Screen glowColor="violet">
      {hasBackButton ? <DetailHeader /> : <TabHeader heading="Matinê" />}
      <ScrollContent>
        <EmptyState
          icon={TicketIcon}
          message={t('prompt.heading')}
          caption={t('prompt.caption')}>
          <Button label={t('prompt.signIn')} onPress={exitGuestMode} />
          {!hasBackButton && (
            <Button
              label={t('prompt.openSettings')}
              variant="link"
              onPress={() => navigation.navigate('Settings')}
            />
          )}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
