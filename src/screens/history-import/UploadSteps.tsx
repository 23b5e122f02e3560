import type {ReactNode} from 'react';
import {useHistoryUpload} from '@/hooks/account/useHistoryImport';
import type {HistoryPreview} from '@/services/api/generated/api';
import {PreviewStep} from './PreviewStep';
import {ProgressStep} from './ProgressStep';
import {SummaryStep} from './SummaryStep';

interface UploadStepsProps {
  preview: HistoryPreview;
  onRestart(): void;
}

export function UploadSteps({preview, onRestart}: UploadStepsProps): ReactNode {
  const {status, error, sentCount, startUpload} = useHistoryUpload(
    preview.entries,
  );
  if (status === 'idle') {
    return (
      <PreviewStep
        preview={preview}
        onConfirm={startUpload}
        onCancel={onRestart}
      />
    );
  }
  if (status === 'success') {
    return <SummaryStep preview={preview} onRestart={onRestart} />;
  }
  return (
    <ProgressStep
      sentCount={sentCount}
      totalCount={preview.entries.length}
      error={error}
      onRetry={startUpload}
    />
  );
}
