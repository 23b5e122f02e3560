import {CalendarIcon} from '@solar-icons/react-native/bold/calendar';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/base/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {PagedQueryContent} from '@/components/feedback/PagedQueryContent';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {useReleases} from '@/hooks/catalog/useReleases';
import {useListColumnCount} from '@/hooks/layout/useScreenLayout';
import {useOpenTab} from '@/hooks/navigation/useStackNavigation';
import {groupReleases} from './groupReleases';
import {ReleaseRow, ReleaseRowsSkeleton} from './ReleaseRow';

export function ReleasesScreen(): ReactNode {
  const {t} = useTranslation('home');
  const openTab = useOpenTab();
  const query = useReleases();
  const columnCount = useListColumnCount();
  const groups = query.data && groupReleases(query.data, columnCount);
  return (
    <Screen glowColor="pink">
      <DetailHeader heading={t('sections.weekReleases')} />
      <PagedQueryContent
        query={{...query, data: groups}}
        skeleton={<ReleaseRowsSkeleton />}
        renderItem={({item}) => <ReleaseRow group={item} />}
        emptyState={
          <EmptyState icon={CalendarIcon} message={t('releases.empty')}>
            <Button
              label={t('releases.emptyAction')}
              onPress={() => openTab('SearchTab')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
