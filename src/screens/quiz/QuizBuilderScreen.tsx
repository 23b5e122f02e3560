import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {QueryContent} from '@/components/feedback/QueryContent';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {useQuizScopes} from '@/hooks/quiz/useQuizScopes';
import type {ScreenProps} from '@/navigation/routeTypes';
import {BuilderForm} from './builder/BuilderForm';
import {BuilderSkeleton} from './builder/BuilderSkeleton';

export function QuizBuilderScreen({
  route,
}: ScreenProps<'QuizBuilder'>): ReactNode {
  const {t} = useTranslation('quiz');
  const query = useQuizScopes();
  const titleId = route.params?.titleId;
  return (
    <Screen glowColor="violet">
      <DetailHeader heading={t('builder.heading')} />
      <OutdatedTag query={query} />
      <QueryContent query={query} skeleton={<BuilderSkeleton />}>
        {scopes => (
          <BuilderForm key={titleId} scopes={scopes} initialTitleId={titleId} />
        )}
      </QueryContent>
    </Screen>
  );
}
