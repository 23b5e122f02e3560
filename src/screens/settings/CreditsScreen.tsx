import {EarthIcon} from '@solar-icons/react-native/bold/earth';
import {GhostIcon} from '@solar-icons/react-native/bold/ghost';
import {LockKeyholeIcon} from '@solar-icons/react-native/bold/lock-keyhole';
import {PenIcon} from '@solar-icons/react-native/bold/pen';
import {StarIcon} from '@solar-icons/react-native/bold/star';
import {TvIcon} from '@solar-icons/react-native/bold/tv';
import {Image} from 'expo-image';
import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {SettingsGroup} from '@/components/base/SettingsGroup';
import {SettingsRow} from '@/components/base/SettingsRow';
import {Wordmark} from '@/components/base/Wordmark';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {ScrollContent} from '@/components/layout/ScrollContent';
import {useOpenWebPage} from '@/hooks/navigation/useOpenWebPage';
import {spacing} from '@/styles/tokens';
import {AppVersion} from './AppVersion';

interface CreditRowProps extends ComponentProps<typeof SettingsRow> {
  url: string;
}

function CreditRow({url, ...rowProps}: CreditRowProps): ReactNode {
  const openWebPage = useOpenWebPage();
  return (
    <SettingsRow role="link" onPress={() => openWebPage(url)} {...rowProps} />
  );
}

function TmdbLogo(): ReactNode {
  return (
    <Image
      source={require('@/assets/images/tmdb-logo.png')}
      accessibilityLabel=""
      style={styles.logo}
    />
  );
}

export function CreditsScreen(): ReactNode {
  const {t} = useTranslation('settings');
  return (
    <Screen glowColor="violet">
      <DetailHeader heading={t('about')} />
      <ScrollContent>
        <View style={styles.hero}>
          <Wordmark size={48} />
          <AppText color="secondaryText" align="center">
            {t('credits.tagline')}
          </AppText>
        </View>
        <SettingsGroup heading={t('credits.catalog')}>
          <CreditRow
            icon={TmdbLogo}
            iconColor="blue"
            label="TMDB"
            description={t('credits.tmdb')}
            url="https://www.themoviedb.org"
          />
          <CreditRow
            icon={TvIcon}
            iconColor="amber"
            label="JustWatch"
            description={t('credits.justWatch')}
            url="https://www.justwatch.com/br"
          />
          <CreditRow
            icon={EarthIcon}
            iconColor="green"
            label="Wikidata"
            description={t('credits.wikidata')}
            url="https://www.wikidata.org"
          />
        </SettingsGroup>
        <SettingsGroup heading={t('credits.design')}>
          <CreditRow
            icon={StarIcon}
            iconColor="flame"
            label="Solar Icons"
            description={t('credits.solarIcons')}
            url="https://www.figma.com/community/file/1166831539721848736"
          />
          <CreditRow
            icon={GhostIcon}
            iconColor="pink"
            label="game-icons.net"
            description={t('credits.gameIcons')}
            url="https://game-icons.net"
          />
          <CreditRow
            icon={PenIcon}
            iconColor="violet"
            label="Inter"
            description={t('credits.inter')}
            url="https://rsms.me/inter"
          />
        </SettingsGroup>
        <SettingsGroup heading={t('privacy.heading')}>
          <SettingsRow
            icon={LockKeyholeIcon}
            iconColor="green"
            label={t('privacy.label')}
          />
          <AppText color="secondaryText" style={styles.privacyNote}>
            {t('privacy.note')}
          </AppText>
        </SettingsGroup>
        <AppVersion />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: {width: 28, height: 28},
  privacyNote: {padding: spacing.md},
  hero: {alignItems: 'center', gap: 12, padding: spacing.lg},
});
