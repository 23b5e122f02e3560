import {AltArrowRightIcon} from '@solar-icons/react-native/linear/alt-arrow-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Card} from '@/components/base/Card';
import {Touchable} from '@/components/base/Touchable';
import {cardColumnStyles} from '@/components/layout/CardColumns';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {MarkedServiceLogo} from '@/components/titles/MarkedServiceLogo';
import {Poster} from '@/components/titles/Poster';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {
  useListColumnCount,
  useScaledWidth,
  useScreenLayout,
} from '@/hooks/layout/useScreenLayout';
import {
  useOpenTitle,
  useStackNavigation,
} from '@/hooks/navigation/useStackNavigation';
import type {ServiceCoverage} from '@/services/api/generated/api';
import {createThemedStyles, useColors} from '@/styles/theme';
import {MAX_BAR_FONT_SCALE, spacing} from '@/styles/tokens';

const POSTER_WIDTH = {regular: 82, featured: 124};

interface CoverageCardProps {
  coverage: ServiceCoverage;
  kind: 'best' | 'suggested' | 'own';
}

/** A service with the unwatched listed titles that it offers. */
export function CoverageCard({
  coverage: {streamingService, titleCount, titles},
  kind,
}: CoverageCardProps): ReactNode {
  const {t} = useTranslation('streamingServices');
  const styles = useStyles();
  const colors = useColors();
  const {formatNumber} = useFormatters();
  const navigation = useStackNavigation();
  const openTitle = useOpenTitle();
  const {isTablet, isLargeText} = useScreenLayout();
  const columnCount = useListColumnCount();
  const isOwn = kind === 'own';
  const isBest = kind === 'best';
  const posterWidth = useScaledWidth(
    POSTER_WIDTH[isBest && isTablet ? 'featured' : 'regular'],
  );
  const caption = t(isOwn ? 'advisor.remainingCount' : 'advisor.addedCount', {
    count: titleCount,
  });
  return (
    <View style={{width: isBest ? '100%' : `${100 / columnCount}%`}}>
      <Card
        style={[cardColumnStyles.card, styles.card, isBest && styles.bestCard]}>
        <Touchable
          label={`${streamingService.name}, ${caption}`}
          onPress={() =>
            navigation.push('StreamingService', {
              streamingServiceId: streamingService.id,
            })
          }
          style={styles.header}>
          <MarkedServiceLogo
            streamingService={streamingService}
            size={44}
            isMarked={isOwn}
          />
          <View style={styles.texts}>
            {isBest && (
              <AppText variant="overline" color="accent">
                {t('advisor.best')}
              </AppText>
            )}
            <AppText variant="subtitle">{streamingService.name}</AppText>
            <AppText
              variant="caption"
              color={titleCount === 0 ? 'warning' : 'secondaryText'}>
              {caption}
            </AppText>
          </View>
          {isOwn || isLargeText ? (
            <AltArrowRightIcon size={20} color={colors.secondaryText} />
          ) : (
            <AppText
              variant={isBest ? 'display' : 'headline'}
              color={isBest ? 'accent' : 'text'}>
              +{formatNumber(titleCount)}
            </AppText>
          )}
        </Touchable>
        {titles.length > 0 && (
          <HorizontalList
            data={titles}
            keyExtractor={title => title.id}
            renderItem={({item: title}) => (
              <Touchable
                label={title.name}
                onPress={() => openTitle(title.id)}
                style={[styles.title, {width: posterWidth}]}>
                <Poster title={title} width={posterWidth} />
                <AppText
                  variant="label"
                  color="secondaryText"
                  numberOfLines={isLargeText ? 2 : 1}
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                  {title.name}
                </AppText>
              </Touchable>
            )}
          />
        )}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {padding: 0},
  bestCard: {borderColor: colors.accent},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: spacing.md,
  },
  texts: {flex: 1},
  title: {gap: spacing.xs, marginBottom: 12},
}));
