import {useIsFocused, usePreventRemove} from '@react-navigation/native';
import {MagnifierIcon} from '@solar-icons/react-native/linear/magnifier';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@/components/base/Button';
import {SearchField} from '@/components/base/SearchField';
import {ResultsGrid} from '@/components/browse/ResultsGrid';
import {EmptyState} from '@/components/feedback/EmptyState';
import {QueryContent} from '@/components/feedback/QueryContent';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {KeyboardAvoidingContent} from '@/components/layout/KeyboardAvoidingContent';
import {PosterGridSkeleton} from '@/components/titles/PosterGrid';
import {StreamingServiceLogo} from '@/components/titles/StreamingServiceLogo';
import {useSearch} from '@/hooks/catalog/useSearch';
import type {StreamingService} from '@/services/api/generated/api';
import {sizes, spacing} from '@/styles/tokens';

interface ServiceSearchProps {
  service: StreamingService;
  onClose(): void;
}

/** Searches one service's titles. Going back calls `onClose` instead of leaving the screen. */
export function ServiceSearch({
  service,
  onClose,
}: ServiceSearchProps): ReactNode {
  const {t} = useTranslation('browse');
  const [query, setQuery] = useState('');
  const params = {query, streamingServiceId: service.id};
  const search = useSearch(params);
  usePreventRemove(useIsFocused(), onClose);
  return (
    <KeyboardAvoidingContent>
      <DetailHeader heading={service.name}>
        <StreamingServiceLogo
          streamingService={service}
          size={sizes.touchTarget}
        />
      </DetailHeader>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t(`service.field.${service.nameGender}`, {
            name: service.name,
          })}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <QueryContent query={search} skeleton={<PosterGridSkeleton />}>
        {matches => (
          <ResultsGrid
            params={params}
            titles={matches.titles}
            paging={search}
            isStale={search.isPlaceholderData}
            ListEmptyComponent={
              <EmptyState
                icon={MagnifierIcon}
                message={t('service.noResults', {
                  name: service.name,
                  query: matches.query,
                })}>
                <Button
                  label={t('service.showAll')}
                  onPress={() => setQuery('')}
                />
              </EmptyState>
            }
          />
        )}
      </QueryContent>
    </KeyboardAvoidingContent>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
