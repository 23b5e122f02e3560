import {EyeIcon} from '@solar-icons/react-native/bold/eye';
import {HeartIcon} from '@solar-icons/react-native/bold/heart';
import {StarIcon} from '@solar-icons/react-native/bold/star';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/base/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {ScrollContent} from '@/components/layout/ScrollContent';
import {
  useOpenTab,
  useStackNavigation,
} from '@/hooks/navigation/useStackNavigation';
import type {LibraryList} from '@/services/api/generated/api';

const LIST_ICONS = {ratings: StarIcon, watched: EyeIcon, favorites: HeartIcon};

export function EmptyLibrary({list}: {list: LibraryList}): ReactNode {
  const {t} = useTranslation('profile');
  const navigation = useStackNavigation();
  const openTab = useOpenTab();
  return (
    <ScrollContent>
      <EmptyState
        icon={LIST_ICONS[list]}
        message={t(`library.empty.${list}`)}
        caption={t(`library.hint.${list}`)}>
        <Button
          label={t('library.findTitles')}
          onPress={() => openTab('SearchTab')}
        />
        <Button
          label={t('library.importHistory')}
          variant="link"
          onPress={() => navigation.navigate('HistoryImport')}
        />
      </EmptyState>
    </ScrollContent>
  );
}
