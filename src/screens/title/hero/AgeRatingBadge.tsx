import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {ageRatingColors} from '@/styles/ageRatingColors';
import {applyOpacity} from '@/styles/colorUtils';
import {createThemedStyles} from '@/styles/theme';
import {fonts} from '@/styles/tokens';

const GENERAL_AUDIENCE_RATING = 'L';
/** The line height of the readers' average beside it. */
const BADGE_SIZE = 22;

export function AgeRatingBadge({
  ageRating,
}: {
  ageRating: string | null;
}): ReactNode {
  const {t} = useTranslation('title');
  const styles = useStyles();
  const size = BADGE_SIZE * useScreenLayout().fontScale;
  const badgeColors = ageRatingColors[ageRating ?? ''];
  if (!badgeColors) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={
        ageRating === GENERAL_AUDIENCE_RATING
          ? t('ageRating.general')
          : t('ageRating.restricted', {age: ageRating})
      }
      style={[
        styles.badge,
        {minWidth: size, minHeight: size, backgroundColor: badgeColors.fill},
      ]}>
      <AppText variant="label" style={[styles.text, {color: badgeColors.text}]}>
        {ageRating}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    alignSelf: 'flex-start',
    marginRight: 5,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: applyOpacity(colors.onColor, 0.3),
  },
  text: {fontFamily: fonts.extraBold},
}));
