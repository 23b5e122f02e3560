import {ShareIcon} from '@solar-icons/react-native/linear/share';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AmbientBackdrop} from '@/components/artwork/AmbientBackdrop';
import {IconButton} from '@/components/base/IconButton';
import {QueryContent} from '@/components/feedback/QueryContent';
import {FloatingHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {ShareImageSheet} from '@/components/sharing/ShareImageSheet';
import {useTitle} from '@/hooks/catalog/useTitle';
import {useScrollThreshold} from '@/hooks/layout/useScrollThreshold';
import type {ScreenProps} from '@/navigation/routeTypes';
import {useBackdropLayout} from './hero/useBackdropLayout';
import {RatingSheet} from './rating/RatingSheet';
import {TitleSectionList} from './TitleSectionList';
import {TitleShareCard} from './TitleShareCard';
import {TitleSkeleton} from './TitleSkeleton';

export function TitleScreen({route}: ScreenProps<'Title'>): ReactNode {
  const {t} = useTranslation('title');
  const query = useTitle(route.params.titleId);
  const backdropLayout = useBackdropLayout();
  const {isScrolled, scrollProps} = useScrollThreshold(backdropLayout.height);
  const [openSheet, setOpenSheet] = useState<'rating' | 'share' | null>(null);
  const title = query.data;

  return (
    <Screen
      glowColor={title?.backdropPath ? undefined : 'violet'}
      background={
        <AmbientBackdrop path={title?.backdropPath} isHidden={isScrolled} />
      }>
      <FloatingHeader heading={title?.name} isScrolled={isScrolled}>
        {title && (
          <IconButton
            icon={ShareIcon}
            label={t('share.heading')}
            onPress={() => setOpenSheet('share')}
          />
        )}
      </FloatingHeader>
      <QueryContent
        key={route.params.titleId}
        query={query}
        skeleton={<TitleSkeleton />}>
        {loadedTitle => (
          <>
            <TitleSectionList
              title={loadedTitle}
              query={query}
              onRate={() => setOpenSheet('rating')}
              {...scrollProps}
            />
            <RatingSheet
              title={loadedTitle}
              isOpen={openSheet === 'rating'}
              onClose={() => setOpenSheet(null)}
            />
            <ShareImageSheet
              isOpen={openSheet === 'share'}
              onClose={() => setOpenSheet(null)}>
              <TitleShareCard title={loadedTitle} />
            </ShareImageSheet>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
