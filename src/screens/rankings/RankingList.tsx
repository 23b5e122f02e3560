import {CrownIcon} from '@solar-icons/react-native/bold/crown';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@/components/base/Button';
import {Gradient} from '@/components/base/Gradient';
import {EmptyState} from '@/components/feedback/EmptyState';
import {PagedList} from '@/components/layout/PagedList';
import {ScrollContent} from '@/components/layout/ScrollContent';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useOpenTab} from '@/hooks/navigation/useStackNavigation';
import type {RankingQuery} from '@/hooks/progress/useRanking';
import type {Ranking} from '@/services/api/generated/api';
import {applyOpacity} from '@/styles/colorUtils';
import {useColors} from '@/styles/theme';
import {PinnedPosition, PlayInvitation} from './PinnedPosition';
import {Podium, PODIUM_STEPS} from './Podium';
import {RankingRow} from './RankingRow';
import {TimeLeft} from './TimeLeft';

interface RankingListProps {
  /** Its `items` are those of every loaded page. */
  ranking: Ranking;
  query: RankingQuery;
}

export function RankingList({
  ranking: {items, endsAt, currentUser},
  query,
}: RankingListProps): ReactNode {
  const {t} = useTranslation('rankings');
  const {background} = useColors();
  const openTab = useOpenTab();
  const {bottomPadding} = useScreenLayout();
  const [overlayHeight, setOverlayHeight] = useState(bottomPadding);

  const openPlayHub = (): void => openTab('PlayTab');

  if (items.length === 0) {
    return (
      <ScrollContent>
        <TimeLeft endsAt={endsAt} onEnd={query.refetch} />
        <EmptyState
          icon={CrownIcon}
          message={t('empty.message')}
          caption={t('empty.caption')}>
          <Button label={t('empty.action')} onPress={openPlayHub} />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <>
      <PagedList
        query={query}
        data={items.slice(PODIUM_STEPS.length)}
        renderItem={({item}) => <RankingRow entry={item} />}
        ListHeaderComponent={
          <>
            <TimeLeft endsAt={endsAt} onEnd={query.refetch} />
            <Podium entries={items} />
          </>
        }
        contentContainerStyle={{paddingBottom: overlayHeight}}
      />
      <View
        onLayout={event => setOverlayHeight(event.nativeEvent.layout.height)}
        style={[styles.overlay, {paddingBottom: bottomPadding}]}>
        <Gradient
          direction="vertical"
          colors={[applyOpacity(background, 0), background]}
          locations={[0, 0.3]}
          style={[StyleSheet.absoluteFill, styles.fade]}
        />
        {currentUser ? (
          <PinnedPosition entry={currentUser} />
        ) : (
          <PlayInvitation onPlay={openPlayHub} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: {pointerEvents: 'none'},
  overlay: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    padding: 12,
    pointerEvents: 'box-none',
  },
});
