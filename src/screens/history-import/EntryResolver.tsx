import {MagnifierIcon} from '@solar-icons/react-native/linear/magnifier';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, StyleSheet} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {Banner} from '@/components/feedback/Banner';
import {TitlePicker} from '@/components/titles/TitlePicker';
import {TitleRow} from '@/components/titles/TitleRow';
import {
  useResolveHistoryEntry,
  type Resolution,
} from '@/hooks/account/useHistoryImport';
import type {
  TitleSummary,
  UnmatchedHistoryEntry,
} from '@/services/api/generated/api';
import {useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';
import {getErrorMessage} from '@/utils/apiErrors';

interface EntryResolverProps {
  entry: UnmatchedHistoryEntry;
  onResolve(resolution: Resolution): void;
}

/** Imports an unmatched entry as one of its candidates, or as a search result. */
export function EntryResolver({
  entry,
  onResolve,
}: EntryResolverProps): ReactNode {
  const {t} = useTranslation(['history', 'common']);
  const colors = useColors();
  const [isSearching, setIsSearching] = useState(entry.candidates.length === 0);
  const {isPending, error, mutate} = useResolveHistoryEntry(entry, onResolve);

  function selectTitle(title: TitleSummary): void {
    if (!isPending) {
      mutate(title);
    }
  }

  return (
    <>
      {error && <Banner message={getErrorMessage(error)} />}
      {isPending && (
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colors.accent}
          style={styles.spinner}
        />
      )}
      {isSearching ? (
        <TitlePicker initialQuery={entry.name} onSelect={selectTitle} />
      ) : (
        <ScrollView>
          <AppText color="secondaryText" style={styles.prompt}>
            {t('unmatched.prompt')}
          </AppText>
          {entry.candidates.map(title => (
            <TitleRow
              key={title.id}
              title={title}
              onPress={() => selectTitle(title)}
            />
          ))}
          <Button
            variant="secondary"
            icon={MagnifierIcon}
            label={t('unmatched.search')}
            onPress={() => setIsSearching(true)}
            style={styles.searchButton}
          />
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: {marginBottom: spacing.sm},
  prompt: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm},
  searchButton: {margin: spacing.gutter},
});
