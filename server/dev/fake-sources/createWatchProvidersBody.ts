import {KNOWN_STREAMING_SERVICES} from '../../src/modules/catalog-import/mappers/knownStreamingServices.js';
import {getProviderLogoPath} from '../artwork/artworkPaths.js';
import type {SampleTitle} from '../sample-catalog/sampleSchemas.js';

export function createWatchProvidersBody({
  offers,
}: Pick<SampleTitle, 'offers'>): {results: {BR: object}} {
  return {
    results: {
      BR: {
        flatrate: offers.subscription.map(createProvider),
        rent: offers.rent.map(createProvider),
        buy: offers.buy.map(createProvider),
      },
    },
  };
}

function createProvider(providerId: number, index: number): object {
  const service = KNOWN_STREAMING_SERVICES.find(({providerIds}) =>
    providerIds.includes(providerId),
  );
  return {
    provider_id: providerId,
    provider_name: service?.name ?? `Provider ${providerId}`,
    logo_path: getProviderLogoPath(providerId),
    display_priority: index,
  };
}
