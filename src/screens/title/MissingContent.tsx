import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/base/Button';
import type {IconComponent} from '@/components/base/IconComponent';
import {EmptyState} from '@/components/feedback/EmptyState';
import {ScrollContent} from '@/components/layout/ScrollContent';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';

interface MissingContentProps {
  titleId: string;
  icon: IconComponent;
  message: string;
}

/** The empty state of the Cast, Season, Gallery and Video screens. */
export function MissingContent({
  titleId,
  icon,
  message,
}: MissingContentProps): ReactNode {
  const {t} = useTranslation('title');
  const navigation = useStackNavigation();
  return (
    <ScrollContent>
      <EmptyState icon={icon} message={message}>
        <Button
          label={t('openTitle')}
          onPress={() => navigation.popTo('Title', {titleId})}
        />
      </EmptyState>
    </ScrollContent>
  );
}
