import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCardWidth} from '@/hooks/layout/useCardWidth';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {PersonResult} from '@/services/api/generated/api';
import {AppText} from '../base/AppText';
import {Avatar} from '../base/Avatar';
import {Touchable} from '../base/Touchable';

const PORTRAIT_SIZE = 76;
/** Fits a long surname at the default text size. */
const CARD_WIDTH = {phone: 100, tablet: 120};

interface PersonCardProps {
  person: Pick<PersonResult, 'id' | 'name' | 'profilePath'>;
  caption?: string;
  /** What a screen reader announces, when the name and `caption` are not enough. */
  label?: string;
  /** Replaces the plain portrait above the name. */
  children?: ReactNode;
}

/** A round portrait and a name that open the person. */
export function PersonCard({
  person: {id, name, profilePath},
  caption,
  label,
  children,
}: PersonCardProps): ReactNode {
  const navigation = useStackNavigation();
  const {isTablet, fontScale} = useScreenLayout();
  const portraitSize = useCardWidth(PORTRAIT_SIZE);
  const width = CARD_WIDTH[isTablet ? 'tablet' : 'phone'] * fontScale;

  return (
    <Touchable
      label={label ?? (caption ? `${name}, ${caption}` : name)}
      onPress={() => navigation.push('Person', {personId: id})}
      style={[styles.card, {width}]}>
      {children ?? (
        <View style={styles.portrait}>
          <Avatar name={name} imagePath={profilePath} size={portraitSize} />
        </View>
      )}
      <AppText variant="captionStrong" align="center" numberOfLines={2}>
        {name}
      </AppText>
      {caption !== undefined && (
        <AppText
          variant="caption"
          color="secondaryText"
          align="center"
          numberOfLines={2}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center'},
  portrait: {marginBottom: 6},
});
