import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from '@/components/base/Avatar';
import {LinkCard} from '@/components/base/LinkCard';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {radii, spacing} from '@/styles/tokens';
import type {Credit} from './useCredits';

const SKELETON_ROW_COUNT = 8;
const SKELETON_HEIGHT = 74;

export function CreditRow({credit}: {credit: Credit}): ReactNode {
  const navigation = useStackNavigation();
  return (
    <LinkCard
      leading={
        <Avatar name={credit.name} imagePath={credit.profilePath} size={52} />
      }
      heading={credit.name}
      caption={credit.caption}
      onPress={() => navigation.push('Person', {personId: credit.id})}
      style={styles.row}
    />
  );
}

export function CreditRowSkeletons(): ReactNode {
  return Array.from({length: SKELETON_ROW_COUNT}, (_, index) => (
    <SkeletonBlock
      key={index}
      height={SKELETON_HEIGHT}
      borderRadius={radii.card}
      style={styles.row}
    />
  ));
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    paddingVertical: 10,
    paddingLeft: 12,
  },
});
