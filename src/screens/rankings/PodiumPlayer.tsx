import {CrownIcon} from '@solar-icons/react-native/bold/crown';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {RankingEntry} from '@/services/api/generated/api';
import {createThemedStyles, useColors, useThemeName} from '@/styles/theme';
import {MAX_BAR_FONT_SCALE, radii, spacing} from '@/styles/tokens';
import {PlayerAvatar} from './PlayerAvatar';
import {useEntryTexts} from './useEntryTexts';

const MAX_LARGE_NAME_LENGTH = 11;

interface PodiumPlayerProps {
  entry: RankingEntry;
  ringColor: string;
  avatarSize: number;
}

export function PodiumPlayer({
  entry,
  ringColor,
  avatarSize,
}: PodiumPlayerProps): ReactNode {
  const {t} = useTranslation('rankings');
  const styles = useStyles();
  const colors = useColors();
  const {isTablet, isLargeText} = useScreenLayout();
  const crownColor = useThemeName() === 'dark' ? colors.gold : colors.amber;
  const {name, label} = useEntryTexts(entry);
  const isNameWide = isLargeText || name.length > MAX_LARGE_NAME_LENGTH;
  return (
    <View accessible role="group" aria-label={label} style={styles.player}>
      {entry.position === 1 && <CrownIcon size={26} color={crownColor} />}
      <View style={[styles.ring, {borderColor: ringColor}]}>
        <PlayerAvatar displayName={entry.displayName} size={avatarSize} />
      </View>
      <AppText
        variant={isNameWide && !isTablet ? 'captionStrong' : 'bodyStrong'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.name}>
        {name}
      </AppText>
      <AppText
        variant="caption"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('points', {points: entry.points})}
      </AppText>
    </View>
  );
}

export function PodiumVacancy({avatarSize}: {avatarSize: number}): ReactNode {
  const {t} = useTranslation('rankings');
  const styles = useStyles();
  return (
    <View style={styles.player}>
      <View
        style={[
          styles.ring,
          styles.vacantRing,
          {width: avatarSize, height: avatarSize},
        ]}
      />
      <AppText
        variant="caption"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('vacant')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  player: {alignItems: 'center'},
  ring: {
    marginBottom: spacing.xs,
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 3,
  },
  vacantRing: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.secondaryText,
  },
  name: {maxWidth: '100%'},
}));
