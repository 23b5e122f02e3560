import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {SectionHeader} from '@/components/layout/Section';
import {PersonCard} from '@/components/people/PersonCard';
import type {PersonResult} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';

export function PeopleRow({people}: {people: PersonResult[]}): ReactNode {
  const {t} = useTranslation('search');

  return (
    <>
      <SectionHeader heading={t('people')} />
      <HorizontalList
        data={people}
        keyExtractor={person => String(person.id)}
        renderItem={({item}) => <PersonCard person={item} />}
        style={styles.row}
      />
    </>
  );
}

const styles = StyleSheet.create({row: {marginBottom: spacing.md}});
