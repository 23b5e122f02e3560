import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Thumbnail} from '@/components/artwork/Thumbnail';
import {Touchable} from '@/components/base/Touchable';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {useCardWidth} from '@/hooks/layout/useCardWidth';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {TitleProps} from '../TitleProps';
import {TitleSection} from './TitleSection';

const THUMBNAIL_WIDTH = 220;

export function GallerySection({title}: TitleProps): ReactNode {
  const {t} = useTranslation('title');
  const navigation = useStackNavigation();
  const width = useCardWidth(THUMBNAIL_WIDTH);
  const total = title.galleryPaths.length;

  function openImage(imageIndex: number): void {
    navigation.push('Gallery', {titleId: title.id, imageIndex});
  }

  return (
    <TitleSection heading={t('gallery.heading')} onSeeAll={() => openImage(0)}>
      <HorizontalList
        data={title.galleryPaths}
        renderItem={({item: path, index}) => (
          <Touchable
            label={t('gallery.image', {position: index + 1, total})}
            onPress={() => openImage(index)}>
            <Thumbnail path={path} width={width} tintSeed={title.name} />
          </Touchable>
        )}
      />
    </TitleSection>
  );
}
