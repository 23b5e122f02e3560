import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {TitleOffers} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';

interface OfferGroupProps {
  type: keyof TitleOffers;
  /** The labels that start a row share one column width. */
  startsRow?: boolean;
  children: ReactNode;
}

export function OfferGroup({
  type,
  startsRow = true,
  children,
}: OfferGroupProps): ReactNode {
  const {t} = useTranslation('title');
  const {isLargeText} = useScreenLayout();
  return (
    <View style={!isLargeText && styles.inlineGroup}>
      <AppText
        variant="caption"
        color="secondaryText"
        style={
          isLargeText
            ? styles.stackedLabel
            : [styles.inlineLabel, startsRow && styles.columnLabel]
        }>
        {t(`offers.${type}`)}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  inlineGroup: {flexDirection: 'row'},
  stackedLabel: {paddingTop: spacing.sm},
  inlineLabel: {flexShrink: 0, paddingTop: 15, paddingRight: spacing.sm},
  columnLabel: {minWidth: 88},
});
