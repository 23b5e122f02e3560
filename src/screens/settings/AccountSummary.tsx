import {TicketIcon} from '@solar-icons/react-native/bold/ticket';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Avatar} from '@/components/base/Avatar';
import {Card} from '@/components/base/Card';
import {Gradient} from '@/components/base/Gradient';
import {LinkCard} from '@/components/base/LinkCard';
import {useGuestMode} from '@/hooks/account/useSignIn';
import type {User} from '@/services/api/generated/api';
import {useColors} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';

export function AccountSummary({user}: {user: User}): ReactNode {
  return (
    <Card accessible style={[styles.card, styles.row]}>
      <Avatar name={user.displayName} size={52} />
      <View style={styles.texts}>
        <AppText variant="section">{user.displayName}</AppText>
        <AppText
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          ellipsizeMode="middle">
          {user.email}
        </AppText>
      </View>
    </Card>
  );
}

export function SignInCard(): ReactNode {
  const {t} = useTranslation('settings');
  const colors = useColors();
  const {exitGuestMode} = useGuestMode();
  return (
    <LinkCard
      leading={
        <Gradient direction="diagonal" style={styles.iconCircle}>
          <TicketIcon size={24} color={colors.onColor} />
        </Gradient>
      }
      heading={t('signIn.label')}
      caption={t('signIn.description')}
      onPress={exitGuestMode}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: spacing.gutter, marginVertical: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1},
  iconCircle: {padding: 12, borderRadius: radii.pill, overflow: 'hidden'},
});
