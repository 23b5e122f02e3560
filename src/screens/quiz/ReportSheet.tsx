import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionSheet} from '@/components/feedback/OptionSheet';
import {useReportQuestion} from '@/hooks/useReportQuestion';
import type {QuestionReportReason} from '@/services/api/generated/api';

const REASONS: QuestionReportReason[] = [
  'wrongAnswer',
  'multipleAnswers',
  'unclear',
  'other',
];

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
      options={REASONS.map(value => ({
        value,
        label: t(`report.reason.${value}`),
      }))}
      selectedValue={undefined}
      onSelect={sendReport}
      onClose={onClose}
    />
  );
}
