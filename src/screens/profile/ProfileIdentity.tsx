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
import {useLevelCompletion} from '@/hooks/progress/useLevelCompletion';
import {useLocalProgress} from '@/hooks/progress/useLocalProgress';
import type {Profile} from '@/services/api/generated/api';
import {useColors} from '@/styles/theme';
import {sizes, spacing} from '@/styles/tokens';
import {DisplayNameSheet} from './DisplayNameSheet';

export function ProfileIdentity({profile}: {profile: Profile}): ReactNode {
  const {t} = useTranslation('profile');
  const colors = useColors();
  const [isEditing, setIsEditing] = useState(false);
  const name = useUser()?.displayName ?? profile.displayName;
  const progress = useLocalProgress(profile.progress);
  const {xp, level, rankName, nextLevelXp} = progress;
  const {fraction} = useLevelCompletion(progress);
  const levelFraction = useAnimatedFraction(fraction);
  return (
    <View>
      <View style={styles.identity}>
        <ProgressRing fraction={levelFraction} size={82} strokeWidth={5}>
          <Avatar name={name} size={64} />
        </ProgressRing>
        <View style={styles.texts}>
          <Touchable
            label={t('name.edit', {name})}
            onPress={() => setIsEditing(true)}
            style={styles.nameButton}>
            <AppText variant="section" numberOfLines={1} style={styles.name}>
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
    zIndex: 1,
  },
  name: {flexShrink: 1},
});
