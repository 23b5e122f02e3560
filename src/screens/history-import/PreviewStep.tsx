import {MagnifierIcon} from '@solar-icons/react-native/bold/magnifier';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/base/Button';
import type {HistoryPreview} from '@/services/api/generated/api';
import {CountTiles} from './CountTiles';
import {IconBadge} from './IconBadge';
import {ImportNotes} from './ImportNotes';
import {PosterFan} from './PosterFan';
import {StepContent} from './StepContent';
import {StepHeading} from './StepHeading';
import {stepStyles} from './stepStyles';

interface PreviewStepProps {
  preview: HistoryPreview;
  onConfirm(): void;
  onCancel(): void;
}

function getCaptionKey({
  matchedCount,
  entries,
}: HistoryPreview): 'noMatches' | 'nothingNew' | 'caption' {
  if (matchedCount === 0) {
    return 'noMatches';
  }
  return entries.length === 0 ? 'nothingNew' : 'caption';
}

export function PreviewStep({
  preview,
  onConfirm,
  onCancel,
}: PreviewStepProps): ReactNode {
  const {t} = useTranslation('history');
  const {matchedCount, sampleTitles, entries, unmatchedEntries} = preview;
  return (
    <StepContent>
      <View style={stepStyles.column}>
        <StepHeading
          illustration={
            matchedCount > 0 ? (
              <PosterFan titles={sampleTitles} />
            ) : (
              <IconBadge icon={MagnifierIcon} />
            )
          }
          heading={t('preview.heading', {count: matchedCount})}
          caption={t(`preview.${getCaptionKey(preview)}`)}
        />
        {entries.length > 0 && <CountTiles counts={preview.counts} />}
        {entries.length + unmatchedEntries.length > 0 && (
          <Button
            label={t('preview.confirm', {count: entries.length})}
            onPress={onConfirm}
          />
        )}
      </View>
      <Button variant="link" label={t('pickOtherFiles')} onPress={onCancel} />
      <ImportNotes preview={preview} unmatchedCount={unmatchedEntries.length} />
    </StepContent>
  );
}
