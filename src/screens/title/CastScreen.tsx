import {UserRoundedIcon} from '@solar-icons/react-native/bold/user-rounded';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {QueryContent} from '@/components/feedback/QueryContent';
import {CardColumnsSkeleton} from '@/components/layout/CardColumns';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {useTitle} from '@/hooks/catalog/useTitle';
import type {ScreenProps} from '@/navigation/routeTypes';
import {CreditList} from './credits/CreditList';
import {CREDIT_ROW_HEIGHT} from './credits/CreditRow';
import {MissingContent} from './MissingContent';

export function CastScreen({route}: ScreenProps<'Cast'>): ReactNode {
  const {t} = useTranslation('title');
  const query = useTitle(route.params.titleId);
  return (
    <Screen glowColor="violet">
      <DetailHeader heading={query.data?.name ?? t('credits.heading')} />
      <OutdatedTag query={query} />
      <QueryContent
        query={query}
        skeleton={<CardColumnsSkeleton cardHeight={CREDIT_ROW_HEIGHT} />}>
        {title =>
          title.cast.length + title.crew.length > 0 ? (
            <CreditList title={title} />
          ) : (
            <MissingContent
              titleId={title.id}
              icon={UserRoundedIcon}
              message={t('credits.empty')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
