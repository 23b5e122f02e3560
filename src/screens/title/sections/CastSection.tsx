import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Avatar} from '@/components/base/Avatar';
import {Touchable} from '@/components/base/Touchable';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import type {TitleProps} from '../TitleProps';
import {useCredits} from '../credits/useCredits';
import {TitleSection} from './TitleSection';

const MAX_PORTRAIT_COUNT = 15;

/** A title with no cast, such as a documentary, shows its crew. */
export function CastSection({title}: TitleProps): ReactNode {
  const {t} = useTranslation('title');
  const navigation = useStackNavigation();
  const credits = useCredits(title);
  const group = credits.cast.length > 0 ? 'cast' : 'crew';
  return (
    <TitleSection
      heading={t(`credits.${group}`)}
      onSeeAll={() => navigation.push('Cast', {titleId: title.id})}>
      <HorizontalList
        data={credits[group].slice(0, MAX_PORTRAIT_COUNT)}
        renderItem={({item: credit}) => (
          <Touchable
            label={`${credit.name}, ${credit.caption}`}
            onPress={() => navigation.push('Person', {personId: credit.id})}
            style={styles.card}>
            <Avatar
              name={credit.name}
              imagePath={credit.profilePath}
              size={76}
            />
            <AppText
              variant="captionStrong"
              align="center"
              numberOfLines={2}
              style={styles.name}>
              {credit.name}
            </AppText>
            <AppText
              variant="caption"
              color="secondaryText"
              align="center"
              numberOfLines={2}>
              {credit.caption}
            </AppText>
          </Touchable>
        )}
      />
    </TitleSection>
  );
}

const styles = StyleSheet.create({
  card: {width: 92, alignItems: 'center'},
  name: {marginTop: 6},
});
