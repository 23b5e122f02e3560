import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SearchField} from '@/components/base/SearchField';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {QueryContent} from '@/components/feedback/QueryContent';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {KeyboardAvoidingContent} from '@/components/layout/KeyboardAvoidingContent';
import {Screen} from '@/components/layout/Screen';
import {useStreamingServices} from '@/hooks/watchlist/useStreamingServices';
import {spacing} from '@/styles/tokens';
import {ServiceGrid, ServiceGridSkeleton} from './ServiceGrid';

export function MyServicesScreen(): ReactNode {
  const {t} = useTranslation('streamingServices');
  const query = useStreamingServices();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen glowColor="violet">
      <KeyboardAvoidingContent>
        <DetailHeader heading={t('heading')} />
        <View style={styles.search}>
          <SearchField
            label={t('search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
        <OutdatedTag query={query} />
        <QueryContent query={query} skeleton={<ServiceGridSkeleton />}>
          {({items}) => (
            <ServiceGrid
              services={items}
              searchText={searchText}
              onClearSearch={() => setSearchText('')}
            />
          )}
        </QueryContent>
      </KeyboardAvoidingContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs},
});
