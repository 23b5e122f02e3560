import {CalendarIcon} from '@solar-icons/react-native/bold/calendar';
import {InfoCircleIcon} from '@solar-icons/react-native/bold/info-circle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/base/Button';
import {SettingsGroup} from '@/components/base/SettingsGroup';
import {SettingsRow} from '@/components/base/SettingsRow';
import type {AmbiguityAnswer} from '@/hooks/account/useHistoryImport';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {
  DateOrder,
  HistoryAmbiguity,
  HistoryList,
} from '@/services/api/generated/api';
import {IconBadge} from './IconBadge';
import {LIST_APPEARANCE} from './listAppearance';
import {StepContent} from './StepContent';
import {StepHeading} from './StepHeading';
import {stepStyles} from './stepStyles';

const LISTS: HistoryList[] = ['watchlist', 'watched', 'favorites'];
const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

interface AmbiguityStepProps {
  ambiguity: HistoryAmbiguity;
  onAnswer(answer: AmbiguityAnswer): void;
  onCancel(): void;
}

export function AmbiguityStep({
  ambiguity: {missingField, message},
  onAnswer,
  onCancel,
}: AmbiguityStepProps): ReactNode {
  const {t} = useTranslation('history');
  const {isShortScreen} = useScreenLayout();
  return (
    <StepContent>
      <View style={stepStyles.column}>
        <StepHeading
          illustration={!isShortScreen && <IconBadge icon={InfoCircleIcon} />}
          heading={t(`ambiguity.${missingField}`)}
          caption={message}
        />
      </View>
      <SettingsGroup>
        {missingField === 'list'
          ? LISTS.map(list => (
              <SettingsRow
                key={list}
                {...LIST_APPEARANCE[list]}
                label={t(`list.${list}`)}
                onPress={() => onAnswer({list})}
              />
            ))
          : DATE_ORDERS.map(dateOrder => (
              <SettingsRow
                key={dateOrder}
                icon={CalendarIcon}
                label={t(`ambiguity.${dateOrder}`)}
                onPress={() => onAnswer({dateOrder})}
              />
            ))}
      </SettingsGroup>
      <Button variant="link" label={t('pickOtherFiles')} onPress={onCancel} />
    </StepContent>
  );
}
