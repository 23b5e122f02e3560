import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useCardWidth} from '@/hooks/layout/useCardWidth';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useOpenTitle} from '@/hooks/navigation/useStackNavigation';
import type {TitleSummary} from '@/services/api/generated/api';
import {getInitials} from '@/utils/getInitials';
import {Thumbnail} from '../artwork/Thumbnail';
import {AppText} from '../base/AppText';
import {Touchable} from '../base/Touchable';
import {HorizontalList} from '../layout/HorizontalList';

const CARD_WIDTH = 232;

function LandscapeCard({title}: {title: TitleSummary}): ReactNode {
  const {formatTypeAndYear} = useFormatters();
  const openTitle = useOpenTitle();
  const {isLargeText} = useScreenLayout();
  const width = useCardWidth(CARD_WIDTH);
  const caption = formatTypeAndYear(title);
  return (
    <Touchable
      label={`${title.name}, ${caption}`}
      onPress={() => openTitle(title.id)}
      style={{width}}>
      <Thumbnail
        path={title.backdropPath}
        width={width}
        tintSeed={title.name}
        fallbackText={getInitials(title.name)}
        style={styles.thumbnail}
      />
      <AppText variant="captionStrong" numberOfLines={isLargeText ? 2 : 1}>
        {title.name}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {caption}
      </AppText>
    </Touchable>
  );
}

export function BackdropRow({titles}: {titles: TitleSummary[]}): ReactNode {
  return (
    <HorizontalList
      data={titles}
      keyExtractor={title => title.id}
      renderItem={({item: title}) => <LandscapeCard title={title} />}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {marginBottom: 6},
});
