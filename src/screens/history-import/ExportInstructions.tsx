import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {Card} from '@/components/base/Card';
import {SegmentedControl} from '@/components/base/SegmentedControl';
import {Section} from '@/components/layout/Section';
import {useScaledWidth} from '@/hooks/layout/useScreenLayout';
import {useOpenWebPage} from '@/hooks/navigation/useOpenWebPage';
import {createThemedStyles} from '@/styles/theme';
import {radii} from '@/styles/tokens';
import {stepStyles} from './stepStyles';

const SOURCES = ['letterboxd', 'imdb', 'matine'] as const;
const STEP_KEYS = ['first', 'second', 'third'] as const;
const STEP_NUMBER_SIZE = 28;

type Source = (typeof SOURCES)[number];

const EXPORT_PAGE_URLS: Partial<Record<Source, string>> = {
  letterboxd: 'https://letterboxd.com/settings/data/',
  imdb: 'https://www.imdb.com/exports/',
};

export function ExportInstructions(): ReactNode {
  const {t} = useTranslation('history');
  const styles = useStyles();
  const stepNumberSize = useScaledWidth(STEP_NUMBER_SIZE);
  const openWebPage = useOpenWebPage();
  const [source, setSource] = useState<Source>('letterboxd');
  const pageUrl = EXPORT_PAGE_URLS[source];

  return (
    <Section heading={t('instructions.heading')} hasSideFades={false}>
      <View style={stepStyles.column}>
        <SegmentedControl<Source>
          options={SOURCES.map(value => ({
            value,
            label: t(`source.${value}.name`),
          }))}
          selectedValue={source}
          onSelect={setSource}
        />
        <Card style={styles.card}>
          {STEP_KEYS.map((stepKey, index) => (
            <View key={stepKey} accessible style={styles.step}>
              <View
                style={[
                  styles.stepNumber,
                  {width: stepNumberSize, height: stepNumberSize},
                ]}>
                <AppText variant="captionStrong" color="accent" align="center">
                  {index + 1}
                </AppText>
              </View>
              <AppText style={styles.stepText}>
                {t(`source.${source}.${stepKey}`)}
              </AppText>
            </View>
          ))}
          {pageUrl !== undefined && (
            <Button
              isCompact
              role="link"
              variant="secondary"
              label={t('instructions.openPage', {
                name: t(`source.${source}.name`),
              })}
              onPress={() => openWebPage(pageUrl)}
            />
          )}
        </Card>
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: 14},
  step: {flexDirection: 'row', alignItems: 'center', gap: 12},
  stepNumber: {
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raisedSurface,
  },
  stepText: {flex: 1},
}));
