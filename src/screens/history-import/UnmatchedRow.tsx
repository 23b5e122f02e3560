import {CheckCircleIcon} from '@solar-icons/react-native/bold/check-circle';
import {MagnifierIcon} from '@solar-icons/react-native/linear/magnifier';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LinkCard} from '@/components/base/LinkCard';
import {Poster, POSTER_HEIGHT_RATIO} from '@/components/titles/Poster';
import {useOpenTitle} from '@/hooks/navigation/useStackNavigation';
import type {
  TitleSummary,
  UnmatchedHistoryEntry,
} from '@/services/api/generated/api';
import {createThemedStyles, useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';
import {joinDetails} from '@/utils/joinDetails';

const POSTER_WIDTH = 36;

interface UnmatchedRowProps {
  entry: UnmatchedHistoryEntry;
  chosenTitle: TitleSummary | undefined;
  onPress(): void;
}

export function UnmatchedRow({
  entry: {name, year, candidates},
  chosenTitle,
  onPress,
}: UnmatchedRowProps): ReactNode {
  const {t} = useTranslation('history');
  const styles = useStyles();
  const colors = useColors();
  const openTitle = useOpenTitle();
  const posterTitle = chosenTitle ?? candidates[0];
  const leading = posterTitle ? (
    <Poster title={posterTitle} width={POSTER_WIDTH} style={styles.poster} />
  ) : (
    <View style={[styles.poster, styles.placeholder]}>
      <MagnifierIcon size={18} color={colors.secondaryText} />
    </View>
  );
  return chosenTitle ? (
    <LinkCard
      leading={leading}
      heading={chosenTitle.name}
      caption={joinDetails([chosenTitle.year, t('unmatched.imported')])}
      trailing={<CheckCircleIcon size={24} color={colors.success} />}
      onPress={() => openTitle(chosenTitle.id)}
      style={styles.row}
    />
  ) : (
    <LinkCard
      leading={leading}
      heading={name}
      caption={joinDetails([
        year,
        t('unmatched.candidates', {count: candidates.length}),
      ])}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {marginHorizontal: spacing.gutter, marginBottom: spacing.sm},
  poster: {borderRadius: 8},
  placeholder: {
    width: POSTER_WIDTH,
    height: POSTER_WIDTH * POSTER_HEIGHT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raisedSurface,
  },
}));
