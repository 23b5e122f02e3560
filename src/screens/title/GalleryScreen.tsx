import {GalleryIcon} from '@solar-icons/react-native/bold/gallery';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {QueryContent} from '@/components/feedback/QueryContent';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {LightStatusBar} from '@/components/layout/LightStatusBar';
import {Screen} from '@/components/layout/Screen';
import {useTitle} from '@/hooks/catalog/useTitle';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {ScreenProps} from '@/navigation/routeTypes';
import {ThemeContext} from '@/styles/theme';
import {LANDSCAPE_ASPECT_RATIO} from '@/styles/tokens';
import {GalleryViewer} from './gallery/GalleryViewer';
import {MissingContent} from './MissingContent';

/** The viewer is dark in both themes. */
export function GalleryScreen({route}: ScreenProps<'Gallery'>): ReactNode {
  const {t} = useTranslation('title');
  const {contentWidth, screenHeight} = useScreenLayout();
  const query = useTitle(route.params.titleId);
  const [requestedIndex, setRequestedIndex] = useState(route.params.imageIndex);
  const paths = query.data?.galleryPaths ?? [];
  // A deep link can have an index that is out of range.
  const imageIndex = requestedIndex in paths ? requestedIndex : 0;
  return (
    <ThemeContext value="dark">
      <LightStatusBar />
      <Screen>
        <DetailHeader heading={query.data?.name ?? t('gallery.heading')} />
        <OutdatedTag query={query} />
        <QueryContent
          query={query}
          skeleton={
            <SkeletonBlock
              height={contentWidth / LANDSCAPE_ASPECT_RATIO}
              borderRadius={0}
              style={{marginTop: screenHeight / 4}}
            />
          }>
          {title =>
            paths.length > 0 ? (
              <GalleryViewer
                title={title}
                imageIndex={imageIndex}
                onIndexChange={setRequestedIndex}
              />
            ) : (
              <MissingContent
                titleId={title.id}
                icon={GalleryIcon}
                message={t('gallery.empty')}
              />
            )
          }
        </QueryContent>
      </Screen>
    </ThemeContext>
  );
}
