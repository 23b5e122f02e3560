import {CupStarIcon} from '@solar-icons/react-native/bold/cup-star';
import {StarIcon} from '@solar-icons/react-native/linear/star';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@/components/base/Button';
import {useListColumnCount} from '@/hooks/layout/useScreenLayout';
import {joinDetails} from '@/utils/joinDetails';
import type {TitleProps} from '../TitleProps';
import {IconRow} from './IconRow';
import {SectionCard, TitleSection} from './TitleSection';

const COLLAPSED_AWARD_COUNT = 4;

export function AwardsSection({title: {awards}}: TitleProps): ReactNode {
  const {t} = useTranslation('title');
  const [isExpanded, setIsExpanded] = useState(false);
  const columnCount = useListColumnCount();
  const winCount = awards.filter(({outcome}) => outcome === 'won').length;
  const hiddenCount = awards.length - COLLAPSED_AWARD_COUNT;
  const visibleAwards = isExpanded
    ? awards
    : awards.slice(0, COLLAPSED_AWARD_COUNT);
  return (
    <TitleSection
      heading={t('awards.heading')}
      caption={
        winCount > 0 ? t('awards.winCount', {count: winCount}) : undefined
      }>
      <SectionCard>
        <View style={styles.columns}>
          {visibleAwards.map(({name, year, outcome}, index) => (
            <View key={index} style={{width: `${100 / columnCount}%`}}>
              <IconRow
                icon={outcome === 'won' ? CupStarIcon : StarIcon}
                iconColor={outcome === 'won' ? 'star' : 'secondaryText'}
                heading={name}
                caption={joinDetails([t(`awards.${outcome}`), year])}
              />
            </View>
          ))}
        </View>
        {hiddenCount > 0 && (
          <Button
            label={
              isExpanded
                ? t('awards.showLess')
                : t('awards.showMore', {hiddenCount})
            }
            aria-expanded={isExpanded}
            variant="link"
            isCompact
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </SectionCard>
    </TitleSection>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
});
