import {CheckCircleIcon} from '@solar-icons/react-native/bold/check-circle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';
import {toDeviceDate} from '@/utils/calendarDates';
import {joinDetails} from '@/utils/joinDetails';
import {AppText} from '../base/AppText';
import {Glow} from '../base/Glow';
import {ProgressBar} from '../base/ProgressBar';
import {isTrophyUnlocked, type DisplayedTrophy} from './displayedTrophy';
import {TrophyBadge} from './TrophyBadge';

function UnlockNotice({
  unlockedAt,
}: Pick<DisplayedTrophy, 'unlockedAt'>): ReactNode {
  const {t} = useTranslation('trophies');
  const styles = useStyles();
  const colors = useColors();
  const {formatDate} = useFormatters();
  const date =
    unlockedAt &&
    formatDate(toDeviceDate(new Date(unlockedAt)), {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    });
  return (
    <View style={styles.notice}>
      <CheckCircleIcon size={18} color={colors.success} />
      <AppText
        variant="captionStrong"
        color="success"
        style={styles.noticeText}>
        {date ? t('unlockedOn', {date}) : t('unlocked')}
      </AppText>
    </View>
  );
}

export function TrophyDetails({trophy}: {trophy: DisplayedTrophy}): ReactNode {
  const {t} = useTranslation('trophies');
  const styles = useStyles();
  const colors = useColors();
  const {icon, tier, category, progress} = trophy;
  const isUnlocked = isTrophyUnlocked(trophy);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.badge}>
        {isUnlocked && (
          <Glow color={colors[tier]} opacity={0.6} style={styles.glow} />
        )}
        <TrophyBadge
          icon={icon}
          tier={tier}
          isUnlocked={isUnlocked}
          size={112}
        />
      </View>
      <AppText variant="overline" color="accent" align="center">
        {joinDetails([
          t(`tier.${tier}`),
          category && t(`category.${category}`),
          trophy.isSecret && t('secret.label'),
        ])}
      </AppText>
      <AppText variant="headline" align="center">
        {trophy.name ?? t('secret.name')}
      </AppText>
      <AppText color="secondaryText" align="center">
        {trophy.condition ?? t('secret.hint')}
      </AppText>
      {isUnlocked && <UnlockNotice unlockedAt={trophy.unlockedAt} />}
      {!isUnlocked && progress && (
        <View style={styles.progress}>
          <ProgressBar fraction={progress.value / progress.threshold} />
          <AppText variant="captionStrong" align="center">
            {t('progress', {...progress})}
          </AppText>
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  badge: {
    width: 240,
    height: 148,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glow: {width: '100%', height: '100%'},
  progress: {
    width: '100%',
    maxWidth: 280,
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    marginTop: 12,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.raisedSurface,
  },
  noticeText: {flexShrink: 1},
}));
