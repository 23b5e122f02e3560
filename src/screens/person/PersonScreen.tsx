import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipRow} from '@/components/base/Chip';
import {NoTitles} from '@/components/browse/NoTitles';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {QueryContent} from '@/components/feedback/QueryContent';
import {FloatingHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {SectionHeader} from '@/components/layout/Section';
import {PosterGrid} from '@/components/titles/PosterGrid';
import {usePerson} from '@/hooks/catalog/usePerson';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useListColumnCount} from '@/hooks/layout/useScreenLayout';
import {useScrollThreshold} from '@/hooks/layout/useScrollThreshold';
import type {ScreenProps} from '@/navigation/routeTypes';
import type {CreditRole, FilmographyGroup} from '@/services/api/generated/api';
import {joinDetails} from '@/utils/joinDetails';
import {PersonHeader, PersonSkeleton} from './PersonHeader';
import {YearAxis} from './YearAxis';

const HEADER_SCROLL_OFFSET = {narrow: 170, wide: 24};

interface RoleChipsProps {
  filmography: FilmographyGroup[];
  selectedRole: CreditRole;
  onSelect(role: CreditRole): void;
}

function RoleChips({
  filmography,
  selectedRole,
  onSelect,
}: RoleChipsProps): ReactNode {
  const {t} = useTranslation('person');
  return (
    <View style={styles.roles}>
      <SectionHeader heading={t('filmography')} />
      <ChipRow>
        {filmography.map(({role, titles}) => (
          <Chip
            key={role}
            text={t('rolePill', {
              role: t(`role.${role}`),
              titleCount: titles.length,
            })}
            isSelected={role === selectedRole}
            onPress={() => onSelect(role)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function PersonScreen({route}: ScreenProps<'Person'>): ReactNode {
  const query = usePerson(route.params.personId);
  const {formatTitleType} = useFormatters();
  const [selectedRole, setSelectedRole] = useState<CreditRole>();
  const isWide = useListColumnCount() > 1;
  const {isScrolled, scrollProps} = useScrollThreshold(
    HEADER_SCROLL_OFFSET[isWide ? 'wide' : 'narrow'],
  );
  const filmography = query.data?.filmography ?? [];
  const group =
    filmography.find(({role}) => role === selectedRole) ?? filmography[0];
  return (
    <Screen>
      <FloatingHeader heading={query.data?.name} isScrolled={isScrolled} />
      <QueryContent query={query} skeleton={<PersonSkeleton />}>
        {person => (
          <PosterGrid
            titles={group?.titles ?? []}
            getCaption={title => title.character ?? formatTitleType(title)}
            getLabel={({name, year, character}) =>
              `${name}, ${joinDetails([year, character])}`
            }
            renderRowHeader={rowTitles => <YearAxis rowTitles={rowTitles} />}
            ListHeaderComponent={
              <>
                <PersonHeader person={person} />
                <OutdatedTag query={query} />
                {group && (
                  <RoleChips
                    filmography={filmography}
                    selectedRole={group.role}
                    onSelect={setSelectedRole}
                  />
                )}
              </>
            }
            ListEmptyComponent={<NoTitles />}
            {...scrollProps}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({roles: {marginBottom: 12}});
