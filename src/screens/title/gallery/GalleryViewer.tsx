import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {clamp} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {AppText} from '@/components/base/AppText';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {TitleProps} from '../TitleProps';
import {ThumbnailStrip} from './ThumbnailStrip';
import {ZoomableImage} from './ZoomableImage';

interface GalleryViewerProps extends TitleProps {
  imageIndex: number;
  onIndexChange(imageIndex: number): void;
}

export function GalleryViewer({
  title,
  imageIndex,
  onIndexChange,
}: GalleryViewerProps): ReactNode {
  const {t} = useTranslation('title');
  const {width} = useSafeAreaFrame();
  const {bottomPadding} = useScreenLayout();
  const pagerRef = useRef<FlatList<string>>(null);
  const [initialIndex] = useState(imageIndex);
  const [height, setHeight] = useState<number>();
  const total = title.galleryPaths.length;

  function showImage(index: number): void {
    onIndexChange(index);
    pagerRef.current?.scrollToIndex({index, animated: false});
  }

  return (
    <View style={[styles.viewer, {paddingBottom: bottomPadding}]}>
      <FlatList
        ref={pagerRef}
        data={title.galleryPaths}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        onLayout={({nativeEvent: {layout}}) => setHeight(layout.height)}
        getItemLayout={(_, index) => ({
          index,
          length: width,
          offset: width * index,
        })}
        onScroll={({nativeEvent: {contentOffset}}) =>
          onIndexChange(
            clamp(Math.round(contentOffset.x / width), 0, total - 1),
          )
        }
        renderItem={({item: path, index}) => (
          <ZoomableImage
            path={path}
            width={width}
            height={height}
            label={t('gallery.image', {position: index + 1, total})}
          />
        )}
      />
      <AppText variant="captionStrong" align="center" aria-live="polite">
        {t('gallery.position', {position: imageIndex + 1, total})}
      </AppText>
      <ThumbnailStrip
        title={title}
        selectedIndex={imageIndex}
        onSelect={showImage}
      />
    </View>
  );
}

const styles = StyleSheet.create({viewer: {flex: 1, gap: 12}});
