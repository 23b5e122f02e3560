import {GamepadIcon} from '@solar-icons/react-native/bold/gamepad';
import {AltArrowRightIcon} from '@solar-icons/react-native/linear/alt-arrow-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {TouchableCard} from '@/components/base/Card';
import {IconTile} from '@/components/base/IconTile';
import {ProgressBar} from '@/components/base/ProgressBar';
import {Poster} from '@/components/titles/Poster';
import {useLastTitle} from '@/hooks/catalog/useHome';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useOpenTitle} from '@/hooks/navigation/useStackNavigation';
import {useResumableMatches} from '@/hooks/quiz/useResumableMatches';
import {useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';
import {TILE_WIDTH} from './DateTile';
import type {HomeCardProps} from './HomeProps';

interface ResumeLinkProps extends Pick<HomeCardProps, 'style'> {
  leading: ReactNode;
  heading: string;
  caption: string;
  /** From 0 to 1; adds a progress bar. */
  fraction?: number;
  onPress(): void;
}

function ResumeLink({
  leading,
  heading,
  caption,
  fraction,
  style,
  onPress,
}: ResumeLinkProps): ReactNode {
  const {t} = useTranslation('home');
  const colors = useColors();
  return (
    <TouchableCard
      label={`${t('continue')}: ${heading}, ${caption}`}
      onPress={onPress}
      style={[styles.card, style]}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="overline" color="accent">
          {t('continue')}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {heading}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
        {fraction !== undefined && (
          <View style={styles.progress}>
            <ProgressBar fraction={fraction} height={6} />
          </View>
        )}
      </View>
      <AltArrowRightIcon size={20} color={colors.secondaryText} />
    </TouchableCard>
  );
}

/** The unfinished match, or else the last title. Today's paused quiz is left to `DailyQuizCard`. */
export function ContinueCard({home, style}: HomeCardProps): ReactNode {
  const {t} = useTranslation(['home', 'quiz']);
  const [match] = useResumableMatches(home);
  const openTitle = useOpenTitle();
  const {formatTypeAndYear} = useFormatters();
  const lastTitle = useLastTitle(home.lastTitle);

  if (match) {
    const {mode, answeredCount, questionCount, openMatch} = match;
    return (
      <ResumeLink
        leading={
          <IconTile icon={GamepadIcon} iconColor="violet" size={TILE_WIDTH} />
        }
        heading={t(`quiz:mode.${mode}`)}
        caption={t('answeredCount', {answeredCount, questionCount})}
        fraction={answeredCount / questionCount}
        style={style}
        onPress={openMatch}
      />
    );
  }
  return (
    lastTitle && (
      <ResumeLink
        leading={<Poster title={lastTitle} width={TILE_WIDTH} />}
        heading={lastTitle.name}
        caption={formatTypeAndYear(lastTitle)}
        style={style}
        onPress={() => openTitle(lastTitle.id)}
      />
    )
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: {flex: 1, gap: 2},
  progress: {marginVertical: spacing.xs},
});
