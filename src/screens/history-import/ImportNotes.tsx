import {CloseCircleIcon} from '@solar-icons/react-native/bold/close-circle';
import {DangerCircleIcon} from '@solar-icons/react-native/bold/danger-circle';
import {MagnifierIcon} from '@solar-icons/react-native/bold/magnifier';
import {StarIcon} from '@solar-icons/react-native/bold/star';
import {TvIcon} from '@solar-icons/react-native/bold/tv';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsGroup} from '@/components/base/SettingsGroup';
import {SettingsRow} from '@/components/base/SettingsRow';
import type {HistoryPreview} from '@/services/api/generated/api';
import {WarningRow} from './WarningRow';

interface ImportNotesProps {
  preview: HistoryPreview;
  unmatchedCount?: number;
}

/** Everything in the files that the import leaves out, and why. */
export function ImportNotes({
  preview,
  unmatchedCount = 0,
}: ImportNotesProps): ReactNode {
  const {t} = useTranslation('history');
  const {counts, skippedEpisodeCount, unnamedRowCount, warnings} = preview;
  const allNotes = [
    {key: 'unmatched', icon: MagnifierIcon, count: unmatchedCount},
    {key: 'keptRatings', icon: StarIcon, count: counts.keptRatings},
    {key: 'keptRemovals', icon: CloseCircleIcon, count: counts.keptRemovals},
    {key: 'episodes', icon: TvIcon, count: skippedEpisodeCount},
    {key: 'unnamedRows', icon: DangerCircleIcon, count: unnamedRowCount},
  ] as const;
  const notes = allNotes.filter(({count}) => count > 0);
  if (notes.length + warnings.length === 0) {
    return null;
  }
  return (
    <SettingsGroup heading={t('notesHeading')}>
      {notes.map(({key, icon, count}) => (
        <SettingsRow
          key={key}
          icon={icon}
          label={t(`note.${key}.label`, {count})}
          description={t(`note.${key}.description`)}
        />
      ))}
      {warnings.map(warning => (
        <WarningRow key={warning.type} warning={warning} />
      ))}
    </SettingsGroup>
  );
}
