import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from '@/components/base/Avatar';
import {LinkCard} from '@/components/base/LinkCard';
import {cardColumnStyles} from '@/components/layout/CardColumns';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {Credit} from './useCredits';

export const CREDIT_ROW_HEIGHT = 74;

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
      style={[cardColumnStyles.card, styles.row]}
    />
  );
}

const styles = StyleSheet.create({row: {paddingVertical: 10, paddingLeft: 12}});
