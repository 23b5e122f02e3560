import {useState, type ReactNode} from 'react';
import {KeyboardAvoidingContent} from '@/components/layout/KeyboardAvoidingContent';
import {Screen} from '@/components/layout/Screen';
import {useUser} from '@/hooks/account/useAccount';
import {useIsOnline} from '@/hooks/device/useIsOnline';
import {playSelectionHaptic} from '@/utils/haptics';
import {OfflineResults} from './OfflineResults';
import {OnlineResults} from './OnlineResults';
import {
  countActiveFilters,
  resolveOwnServices,
  type SearchFilters,
} from './searchFilters';
import {SearchHeader} from './SearchHeader';
import {SearchSuggestions} from './SearchSuggestions';

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const user = useUser();
  const Results = useIsOnline() ? OnlineResults : OfflineResults;
  const isIdle = query.trim() === '' && countActiveFilters(filters) === 0;

  function changeFilters(nextFilters: SearchFilters): void {
    playSelectionHaptic();
    setFilters(nextFilters);
  }

  return (
    <Screen>
      <KeyboardAvoidingContent>
        <SearchHeader
          query={query}
          filters={filters}
          onChangeQuery={setQuery}
          onChangeFilters={changeFilters}
        />
        {isIdle ? (
          <SearchSuggestions />
        ) : (
          <Results
            query={query.trim()}
            filters={resolveOwnServices(filters, user?.streamingServiceIds)}
            onClearQuery={() => setQuery('')}
            onClearFilters={() => changeFilters({})}
          />
        )}
      </KeyboardAvoidingContent>
    </Screen>
  );
}
