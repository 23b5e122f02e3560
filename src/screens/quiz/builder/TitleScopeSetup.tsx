import {PenIcon} from '@solar-icons/react-native/bold/pen';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {LinkCard} from '@/components/base/LinkCard';
import {QueryContent} from '@/components/feedback/QueryContent';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {Poster} from '@/components/titles/Poster';
import {useTitle} from '@/hooks/catalog/useTitle';
import {useColors} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';
import {joinDetails} from '@/utils/joinDetails';
import {useMatchLayout} from '../match/useMatchLayout';
import {MatchSetup, type MatchSettingsProps} from './MatchSetup';
import {useAvailableCountFormatter} from './useAvailableCountFormatter';

interface TitleScopeSetupProps extends MatchSettingsProps {
  titleId: string;
  onClear(): void;
}

export function TitleScopeSetup({
  titleId,
  onClear,
  ...settingsProps
}: TitleScopeSetupProps): ReactNode {
  const {t} = useTranslation('quiz');
  const {isCompact} = useMatchLayout();
  const colors = useColors();
  const formatAvailableCount = useAvailableCountFormatter();
  const query = useTitle(titleId);
  return (
    <>
      <QueryContent
        query={query}
        skeleton={
          <SkeletonBlock
            height={134}
            borderRadius={radii.card}
            style={styles.card}
          />
        }>
        {title => (
          <MatchSetup
            scope={{titleId}}
            availableCount={title.questionCount}
            {...settingsProps}>
            <LinkCard
              leading={<Poster title={title} width={72} />}
              heading={title.name}
              caption={joinDetails([
                title.year,
                formatAvailableCount(title.questionCount),
              ])}
              accessibilityHint={t('builder.changeTitle')}
              trailing={
                isCompact ? (
                  <PenIcon size={22} color={colors.accent} />
                ) : (
                  <AppText variant="captionStrong" color="accent">
                    {t('builder.changeTitle')}
                  </AppText>
                )
              }
              onPress={onClear}
              style={styles.card}
            />
          </MatchSetup>
        )}
      </QueryContent>
      {query.isLoadingError && (
        <Button
          label={t('builder.changeTitle')}
          variant="link"
          onPress={onClear}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: spacing.gutter, paddingLeft: 12},
});
