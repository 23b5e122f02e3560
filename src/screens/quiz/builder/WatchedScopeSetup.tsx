import {EyeIcon} from '@solar-icons/react-native/bold/eye';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Card} from '@/components/base/Card';
import {Glow} from '@/components/base/Glow';
import {useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';
import {MatchSetup, type MatchSettingsProps} from './MatchSetup';
import {useAvailableCountFormatter} from './useAvailableCountFormatter';

interface WatchedScopeSetupProps extends MatchSettingsProps {
  availableCount: number;
}

export function WatchedScopeSetup(props: WatchedScopeSetupProps): ReactNode {
  const {t} = useTranslation('quiz');
  const colors = useColors();
  const formatAvailableCount = useAvailableCountFormatter();
  return (
    <MatchSetup scope={{watched: true}} {...props}>
      <Card style={styles.card}>
        <Glow color={colors.violet} opacity={0.35} style={styles.glow} />
        <View>
          <EyeIcon size={48} color={colors.accent} />
        </View>
        <View style={styles.texts}>
          <AppText variant="overline" color="accent">
            {formatAvailableCount(props.availableCount)}
          </AppText>
          <AppText variant="section">{t('builder.watched')}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t('builder.watchedCaption')}
          </AppText>
        </View>
      </Card>
    </MatchSetup>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
  },
  glow: {top: -50, left: -70, width: 220, height: 220},
  texts: {flex: 1, gap: 2},
});
