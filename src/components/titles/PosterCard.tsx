import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useOpenTitle} from '@/hooks/navigation/useStackNavigation';
import type {TitleSummary} from '@/services/api/generated/api';
import {AppText} from '../base/AppText';
import {Touchable} from '../base/Touchable';
import {Poster} from './Poster';

interface PosterCardProps {
  title: TitleSummary;
  width: number;
  /** The line under the name; the year by default. */
  caption?: string;
  /** The screen reader's text; the name and `caption` by default. */
  label?: string;
}

/** A captioned poster that opens the title. */
export function PosterCard({
  title,
  width,
  caption = title.year?.toString(),
  label = caption ? `${title.name}, ${caption}` : title.name,
}: PosterCardProps): ReactNode {
  const openTitle = useOpenTitle();
  const lineCount = useScreenLayout().isLargeText ? 3 : 2;
  return (
    <Touchable
      label={label}
      onPress={() => openTitle(title.id)}
      style={{width}}>
      <Poster title={title} width={width} />
      <AppText
        variant="captionStrong"
        numberOfLines={lineCount}
        style={styles.name}>
        {title.name}
      </AppText>
      <AppText
        variant="caption"
        color="secondaryText"
        numberOfLines={lineCount}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({name: {marginTop: 6}});
