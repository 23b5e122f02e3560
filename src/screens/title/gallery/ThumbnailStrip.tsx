import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Thumbnail} from '@/components/artwork/Thumbnail';
import {Touchable} from '@/components/base/Touchable';
import {createThemedStyles} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';
import type {TitleProps} from '../TitleProps';

const THUMBNAIL_WIDTH = 80;
const FRAME_WIDTH = 3;
const CELL_WIDTH = THUMBNAIL_WIDTH + 2 * FRAME_WIDTH;
/** How many thumbnails stay in view before the selected one. */
const LEADING_CELL_COUNT = 1.5;

function getScrollOffset(selectedIndex: number): {x: number; y: number} {
  return {
    x: Math.max(0, selectedIndex - LEADING_CELL_COUNT) * CELL_WIDTH,
    y: 0,
  };
}

interface ThumbnailStripProps extends TitleProps {
  selectedIndex: number;
  onSelect(imageIndex: number): void;
}

export function ThumbnailStrip({
  title: {galleryPaths},
  selectedIndex,
  onSelect,
}: ThumbnailStripProps): ReactNode {
  const {t} = useTranslation('title');
  const styles = useStyles();
  const stripRef = useRef<ComponentRef<typeof ScrollView>>(null);

  const [initialIndex] = useState(selectedIndex);

  useEffect(() => {
    stripRef.current?.scrollTo(getScrollOffset(selectedIndex));
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={stripRef}
      role="radiogroup"
      horizontal
      contentOffset={getScrollOffset(initialIndex)}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {galleryPaths.map((path, index) => (
        <Touchable
          key={path}
          label={t('gallery.image', {
            position: index + 1,
            total: galleryPaths.length,
          })}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.cell, index === selectedIndex && styles.selectedCell]}>
          <Thumbnail path={path} width={THUMBNAIL_WIDTH} tintSeed={path} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {flexGrow: 0, flexShrink: 0},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  cell: {
    padding: FRAME_WIDTH,
    borderRadius: radii.poster + FRAME_WIDTH,
    opacity: 0.6,
  },
  selectedCell: {backgroundColor: colors.text, opacity: 1},
}));
