import {PenIcon} from '@solar-icons/react-native/bold/pen';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Avatar} from '@/components/base/Avatar';
import {ProgressRing} from '@/components/base/ProgressRing';
import {Touchable} from '@/components/base/Touchable';
import {useUser} from '@/hooks/account/useAccount';
import {useAnimatedFraction} from '@/hooks/animation/useAnimatedFraction';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useLevelCompletion} from '@/hooks/progress/useLevelCompletion';
import {useLocalProgress} from '@/hooks/progress/useLocalProgress';
import type {Profile} from '@/services/api/generated/api';
import {useColors} from '@/styles/theme';
import {sizes, spacing} from '@/styles/tokens';
import {DisplayNameSheet} from './DisplayNameSheet';

export const LEVEL_RING_SIZE = {phone: 82, tablet: 112};
const AVATAR_INSET = 9;

export function ProfileIdentity({profile}: {profile: Profile}): ReactNode {
  const {t} = useTranslation('profile');
  const colors = useColors();
  const {isTablet} = useScreenLayout();
  const ringSize = LEVEL_RING_SIZE[isTablet ? 'tablet' : 'phone'];
  const [isEditing, setIsEditing] = useState(false);
  const name = useUser()?.displayName ?? profile.displayName;
  const progress = useLocalProgress(profile.progress);
  const {xp, level, rankName, nextLevelXp} = progress;
  const {fraction} = useLevelCompletion(progress);
  const levelFraction = useAnimatedFraction(fraction);
  return (
    <View>
      <View style={styles.identity}>
        <ProgressRing fraction={levelFraction} size={ringSize} strokeWidth={5}>
          <Avatar name={name} size={ringSize - 2 * AVATAR_INSET} />
        </ProgressRing>
        <View style={styles.texts}>
          <Touchable
            label={t('name.edit', {name})}
            onPress={() => setIsEditing(true)}
            style={styles.nameButton}>
            <AppText
              variant={isTablet ? 'headline' : 'section'}

              // A name without spaces shrinks, because it would wrap mid-word.
              numberOfLines={name.includes(' ') ? 3 : 1}
              adjustsFontSizeToFit
              style={styles.name}>
              {name}
            </AppText>
            <PenIcon size={15} color={colors.secondaryText} />
          </Touchable>
          <AppText variant="bodyStrong" color="accent">
            {t('levelAndRank', {level, rankName})}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {nextLevelXp === null
              ? t('xp', {xp})
              : t('xpOfNextLevel', {xp, nextLevelXp})}
          </AppText>
        </View>
      </View>
      <DisplayNameSheet
        isOpen={isEditing}
        displayName={name}
        onClose={() => setIsEditing(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: spacing.xs,
  },
  texts: {flex: 1, paddingBottom: 10},
  // The touch target overlaps the line below, so that the three lines stay evenly spaced.
  nameButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginBottom: -10,
    paddingVertical: 10,
    zIndex: 1,
  },
  name: {flexShrink: 1},
});
