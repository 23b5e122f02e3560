import {MagnifierIcon} from '@solar-icons/react-native/linear/magnifier';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/base/IconButton';
import {BackdropRow} from '@/components/browse/BackdropRow';
import {NoTitles} from '@/components/browse/NoTitles';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {QueryContent} from '@/components/feedback/QueryContent';
import {FloatingHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {Section} from '@/components/layout/Section';
import {PosterGrid} from '@/components/titles/PosterGrid';
import {useStreamingServiceDetails} from '@/hooks/catalog/useBrowse';
import {useScrollThreshold} from '@/hooks/layout/useScrollThreshold';
import type {ScreenProps} from '@/navigation/routeTypes';
import type {StreamingService} from '@/services/api/generated/api';
import {SearchPill} from './SearchPill';
import {ServiceHero, ServiceSkeleton} from './ServiceHero';
import {ServiceSearch} from './ServiceSearch';

const HEADER_SCROLL_OFFSET = 150;

interface ServiceCatalogProps {
  query: ReturnType<typeof useStreamingServiceDetails>;
  onSearch(): void;
}

function ServiceCatalog({query, onSearch}: ServiceCatalogProps): ReactNode {
  const {t} = useTranslation('browse');
  const {isScrolled, scrollProps} = useScrollThreshold(HEADER_SCROLL_OFFSET);
  const getSearchLabel = ({name, nameGender}: StreamingService): string =>
    t(`service.field.${nameGender}`, {name});
  return (
    <>
      <FloatingHeader heading={query.data?.name} isScrolled={isScrolled}>
        {isScrolled && query.data && (
          <IconButton
            icon={MagnifierIcon}
            label={getSearchLabel(query.data)}
            onPress={onSearch}
          />
        )}
      </FloatingHeader>
      <QueryContent query={query} skeleton={<ServiceSkeleton />}>
        {service => (
          <PosterGrid
            titles={service.items}
            paging={query}
            ListHeaderComponent={
              <>
                <ServiceHero service={service} />
                <OutdatedTag query={query} />
                {service.highlights.length > 0 && (
                  <Section heading={t('service.highlights')}>
                    <BackdropRow titles={service.highlights} />
                  </Section>
                )}
                {service.items.length > 0 && (
                  <Section
                    heading={t('service.catalog')}
                    caption={t('service.credit')}>
                    <SearchPill
                      label={getSearchLabel(service)}
                      onPress={onSearch}
                    />
                  </Section>
                )}
              </>
            }
            ListEmptyComponent={<NoTitles />}
            {...scrollProps}
          />
        )}
      </QueryContent>
    </>
  );
}

export function StreamingServiceScreen({
  route,
}: ScreenProps<'StreamingService'>): ReactNode {
  const query = useStreamingServiceDetails(route.params.streamingServiceId);
  const [isSearching, setIsSearching] = useState(false);
  const hasCollage = query.data?.items.some(title => title.posterPath !== null);
  return (
    <Screen glowColor={hasCollage ? undefined : 'violet'}>
      {isSearching && query.data ? (
        <ServiceSearch
          service={query.data}
          onClose={() => setIsSearching(false)}
        />
      ) : (
        <ServiceCatalog query={query} onSearch={() => setIsSearching(true)} />
      )}
    </Screen>
  );
}
