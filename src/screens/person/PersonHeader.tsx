import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {ExpandableText} from '@/components/base/ExpandableText';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {PosterGridSkeleton} from '@/components/titles/PosterGrid';
import {useListColumnCount} from '@/hooks/layout/useScreenLayout';
import type {PersonDetails} from '@/services/api/generated/api';
import {radii, spacing} from '@/styles/tokens';
import {joinDetails} from '@/utils/joinDetails';
import {PersonFacts} from './PersonFacts';
import {PersonPortrait, PersonPortraitSkeleton} from './PersonPortrait';

const MAX_SUMMARY_ROLE_COUNT = 3;

export function PersonHeader({person}: {person: PersonDetails}): ReactNode {
  const {t} = useTranslation('person');
  const isWide = useListColumnCount() > 1;
  const roleNames = person.filmography
    .slice(0, MAX_SUMMARY_ROLE_COUNT)
    .map(({role}) => t(`role.${role}`));
  return (
    <View style={[styles.header, isWide && styles.besidePortrait]}>
      <PersonPortrait person={person} />
      <View>
        <AppText role="heading" variant="display">
          {person.name}
        </AppText>
        {roleNames.length > 0 && (
          <AppText color="secondaryText">{joinDetails(roleNames)}</AppText>
        )}
      </View>
      <PersonFacts person={person} />
      {person.biography !== null && <ExpandableText text={person.biography} />}
    </View>
  );
}

export function PersonSkeleton(): ReactNode {
  const isWide = useListColumnCount() > 1;
  return (
    <>
      <View style={[styles.header, isWide && styles.besidePortrait]}>
        <PersonPortraitSkeleton />
        <SkeletonBlock width="60%" height={36} />
        <SkeletonBlock height={120} borderRadius={radii.card} />
        <SkeletonBlock height={14} />
        <SkeletonBlock width="70%" height={14} />
      </View>
      <PosterGridSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingTop: 262,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  besidePortrait: {
    minHeight: 400,
    justifyContent: 'center',
    paddingTop: 132,
    paddingRight: 340,
  },
});
