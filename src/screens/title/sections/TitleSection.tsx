import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '@/components/base/Card';
import {SectionHeader, type Section} from '@/components/layout/Section';
import {spacing} from '@/styles/tokens';

/** A `Section` without the entering animation, which a list cell cannot have. */
export function TitleSection({
  children,
  ...headerProps
}: ComponentProps<typeof Section>): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

/** A card between the gutters, for rows that have their own vertical padding. */
export function SectionCard({children}: {children: ReactNode}): ReactNode {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  section: {paddingTop: 10, paddingBottom: 6},
  card: {marginHorizontal: spacing.gutter, paddingVertical: spacing.xs},
});
