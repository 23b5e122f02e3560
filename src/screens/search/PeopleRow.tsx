import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Avatar} from '@/components/base/Avatar';
import {Touchable} from '@/components/base/Touchable';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {SectionHeader} from '@/components/layout/Section';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import type {PersonResult} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';

const PORTRAIT_SIZE = 76;

export function PeopleRow({people}: {people: PersonResult[]}): ReactNode {
  const {t} = useTranslation('search');
  const navigation = useStackNavigation();
  return (
    <>
      <SectionHeader heading={t('people')} />
      <HorizontalList
        data={people}
        keyExtractor={person => String(person.id)}
        renderItem={({item: {id, name, profilePath}}) => (
          <Touchable
            label={name}
            onPress={() => navigation.push('Person', {personId: id})}
            style={styles.person}>
            <Avatar name={name} imagePath={profilePath} size={PORTRAIT_SIZE} />
            <AppText variant="captionStrong" align="center" numberOfLines={2}>
              {name}
            </AppText>
          </Touchable>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  person: {width: 100, alignItems: 'center', gap: 6, marginBottom: spacing.md},
});
