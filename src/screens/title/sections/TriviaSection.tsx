import {LightbulbIcon} from '@solar-icons/react-native/bold/lightbulb';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Card} from '@/components/base/Card';
import {Glow} from '@/components/base/Glow';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {useCardWidth} from '@/hooks/layout/useCardWidth';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';
import type {TitleProps} from '../TitleProps';
import {TitleSection} from './TitleSection';

const CARD_WIDTH = 272;
const TINTS = ['violet', 'amber', 'blue', 'pink', 'green'] as const;

export function TriviaSection({title: {trivia}}: TitleProps): ReactNode {
  const {t} = useTranslation('title');
  const colors = useColors();
  const {contentWidth} = useScreenLayout();
  const cardWidth = useCardWidth(CARD_WIDTH);
  const width =
    trivia.length > 1 ? cardWidth : contentWidth - 2 * spacing.gutter;
  return (
    <TitleSection heading={t('trivia.heading')}>
      <HorizontalList
        data={trivia}
        snapToInterval={width + spacing.sm}
        decelerationRate="fast"
        renderItem={({item: text, index}) => {
          const tint = colors[TINTS[index % TINTS.length] ?? 'violet'];
          return (
            <Card accessible style={[styles.card, {width}]}>
              <Glow color={tint} style={styles.glow} />
              <View aria-hidden style={styles.watermark}>
                <LightbulbIcon size={120} color={tint} />
              </View>
              <View style={styles.header}>
                <LightbulbIcon size={18} color={tint} />
                <AppText variant="overline">{t('trivia.overline')}</AppText>
              </View>
              <AppText>{text}</AppText>
            </Card>
          );
        }}
      />
    </TitleSection>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  header: {flexDirection: 'row', alignItems: 'center', gap: 6},
  glow: {top: -160, left: -220, width: 480, height: 340},
  watermark: {
    position: 'absolute',
    right: -24,
    bottom: -24,
    opacity: 0.1,
    transform: [{rotate: '14deg'}],
  },
});
