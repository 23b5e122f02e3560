import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {ageRatingColors} from '@/styles/ageRatingColors';
import {applyOpacity} from '@/styles/colorUtils';
import {createThemedStyles} from '@/styles/theme';
import {fonts} from '@/styles/tokens';

const GENERAL_AUDIENCE_RATING = 'L';

export function AgeRatingBadge({
  ageRating,
}: {
  ageRating: string | null;
}): ReactNode {
  const {t} = useTranslation('title');
  const styles = useStyles();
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
      style={[styles.badge, {backgroundColor: badgeColors.fill}]}>
      <AppText variant="label" style={[styles.text, {color: badgeColors.text}]}>
        {ageRating}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: applyOpacity(colors.onColor, 0.3),
  },
  text: {fontFamily: fonts.extraBold},
}));
