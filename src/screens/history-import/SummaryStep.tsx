import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/base/Button';
import {Sheet} from '@/components/feedback/Sheet';
import {SectionHeader} from '@/components/layout/Section';
import {VerticalList} from '@/components/layout/VerticalList';
import type {Resolution} from '@/hooks/account/useHistoryImport';
import type {
  HistoryPreview,
  UnmatchedHistoryEntry,
} from '@/services/api/generated/api';
import {joinDetails} from '@/utils/joinDetails';
import {EntryResolver} from './EntryResolver';
import {ImportNotes} from './ImportNotes';
import {SummaryHeader} from './SummaryHeader';
import {UnmatchedRow} from './UnmatchedRow';
import {useResolutions} from './useResolutions';

const SHEET_CONTENT_HEIGHT = 520;

interface SummaryStepProps {
  preview: HistoryPreview;
  onRestart(): void;
}

/** Entries with candidates come first, because one tap resolves them. */
function sortEntries(
  entries: UnmatchedHistoryEntry[],
): UnmatchedHistoryEntry[] {
  return [
    ...entries.filter(({candidates}) => candidates.length > 0),
    ...entries.filter(({candidates}) => candidates.length === 0),
  ];
}

export function SummaryStep({preview, onRestart}: SummaryStepProps): ReactNode {
  const {t} = useTranslation('history');
  const {chosenTitles, counts, addResolution} = useResolutions(preview.counts);
  const [openEntry, setOpenEntry] = useState<UnmatchedHistoryEntry | null>(
    null,
  );
  const entries = sortEntries(preview.unmatchedEntries);

  function completeResolution(resolution: Resolution): void {
    addResolution(resolution);
    setOpenEntry(entry => (entry === resolution.entry ? null : entry));
  }

  return (
    <>
      <VerticalList
        data={entries}
        extraData={chosenTitles}
        renderItem={({item: entry}) => (
          <UnmatchedRow
            entry={entry}
            chosenTitle={chosenTitles.get(entry)}
            onPress={() => setOpenEntry(entry)}
          />
        )}
        ListHeaderComponent={
          <>
            <SummaryHeader
              titleCount={preview.entries.length + chosenTitles.size}
              counts={counts}
            />
            <ImportNotes preview={{...preview, counts}} />
            {entries.length > 0 && (
              <SectionHeader
                heading={t('unmatched.heading')}
                caption={t('unmatched.remaining', {
                  count: entries.length - chosenTitles.size,
                })}
              />
            )}
          </>
        }
        ListFooterComponent={
          <Button
            variant="link"
            label={t('summary.importMore')}
            onPress={onRestart}
          />
        }
      />
      <Sheet
        isOpen={openEntry !== null}
        heading={
          joinDetails([openEntry?.name, openEntry?.year]) ||
          t('unmatched.heading')
        }
        contentHeight={SHEET_CONTENT_HEIGHT}
        onClose={() => setOpenEntry(null)}>
        {openEntry && (
          <EntryResolver entry={openEntry} onResolve={completeResolution} />
        )}
      </Sheet>
    </>
  );
}
