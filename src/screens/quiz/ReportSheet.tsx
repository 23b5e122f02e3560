import {ChatRoundLineIcon} from '@solar-icons/react-native/bold/chat-round-line';
import {CheckCircleIcon} from '@solar-icons/react-native/bold/check-circle';
import {CloseCircleIcon} from '@solar-icons/react-native/bold/close-circle';
import {DangerCircleIcon} from '@solar-icons/react-native/bold/danger-circle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionSheet} from '@/components/feedback/OptionSheet';
import {useReportQuestion} from '@/hooks/quiz/useReportQuestion';
import type {QuestionReportReason} from '@/services/api/generated/api';
import {useColors} from '@/styles/theme';

const REASONS = [
  {value: 'wrongAnswer', Icon: CloseCircleIcon, colorName: 'error'},
  {value: 'multipleAnswers', Icon: CheckCircleIcon, colorName: 'success'},
  {value: 'unclear', Icon: DangerCircleIcon, colorName: 'warning'},
  {value: 'other', Icon: ChatRoundLineIcon, colorName: 'accent'},
] as const;

interface ReportSheetProps {
  matchId: string;
  /** Null keeps the sheet closed. */
  questionIndex: number | null;
  onClose(): void;
}

export function ReportSheet({
  matchId,
  questionIndex,
  onClose,
}: ReportSheetProps): ReactNode {
  const {t} = useTranslation('quiz');
  const colors = useColors();
  const reportQuestion = useReportQuestion(matchId);

  function sendReport(reason: QuestionReportReason): void {
    if (questionIndex !== null) {
      reportQuestion({questionIndex, reason});
    }
  }

  return (
    <OptionSheet
      isOpen={questionIndex !== null}
      heading={t('report.heading')}
      options={REASONS.map(({value, Icon, colorName}) => ({
        value,
        label: t(`report.reason.${value}`),
        leading: <Icon size={26} color={colors[colorName]} />,
      }))}
      selectedValue={undefined}
      onSelect={sendReport}
      onClose={onClose}
    />
  );
}
