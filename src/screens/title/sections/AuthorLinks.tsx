import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Touchable} from '@/components/base/Touchable';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {CrewMember} from '@/services/api/generated/api';
import {sizes, spacing} from '@/styles/tokens';

const MAX_AUTHOR_COUNT = 4;

/** Names a series' creators, or else the directors. */
export function AuthorLinks({crew}: {crew: CrewMember[]}): ReactNode {
  const {t} = useTranslation('title');
  const navigation = useStackNavigation();
  const {isLargeText} = useScreenLayout();
  const role = crew.some(({roles}) => roles.includes('creator'))
    ? 'creator'
    : 'director';
  const authors = crew
    .filter(({roles}) => roles.includes(role))
    .slice(0, MAX_AUTHOR_COUNT);
  if (authors.length === 0) {
    return null;
  }
  return (
    <View style={[styles.row, !isLargeText && styles.compactRow]}>
      <AppText variant="caption" color="secondaryText" style={styles.role}>
        {t(`authors.${role}`)}
      </AppText>
      {authors.map(({id, name}, index) => (
        <Touchable
          key={id}
          label={name}
          onPress={() => navigation.push('Person', {personId: id})}
          style={styles.link}>
          <AppText variant="captionStrong">
            {index < authors.length - 1 ? `${name},` : name}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  compactRow: {marginVertical: -12},
  role: {marginRight: spacing.xs},
  link: {minHeight: sizes.touchTarget, flexShrink: 1, justifyContent: 'center'},
});
