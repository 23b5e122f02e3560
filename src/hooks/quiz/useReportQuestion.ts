import {useTranslation} from 'react-i18next';
import type {QuestionReport} from '@/services/api/generated/api';
import {recordPracticeReport} from '@/store/practiceSlice';
import {useShowToast} from '../feedback/useShowToast';
import {useAppDispatch} from '../store/useStore';
import {useEnqueueWrite} from '../store/useWriteQueue';
import {useActivePracticeMatch} from './usePracticeMatch';

export function useReportQuestion(
  matchId: string,
): (report: QuestionReport) => void {
  const {t} = useTranslation('quiz');
  const dispatch = useAppDispatch();
  const enqueueWrite = useEnqueueWrite();
  const showToast = useShowToast();
  const isActiveOnDevice = useActivePracticeMatch()?.id === matchId;

  return report => {
    if (isActiveOnDevice) {
      dispatch(recordPracticeReport(report));
    } else {
      enqueueWrite({type: 'questionReport', matchId, report});
    }
    showToast({tone: 'success', message: t('report.thanks')});
  };
}
