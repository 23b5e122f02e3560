import {uniqBy} from 'es-toolkit';
import {OFFER_TYPES} from '../../../db/schema/catalog.js';
import type {
  TmdbProvider,
  TmdbWatchProviders,
} from '../tmdb/resourceSchemas.js';
import {KNOWN_STREAMING_SERVICES} from './knownStreamingServices.js';
import type {OfferRecord, StreamingServiceRecord} from './titleRecord.js';

const TMDB_OFFER_TYPES = {
  subscription: 'flatrate',
  rent: 'rent',
  buy: 'buy',
} as const;
const TIER_SUFFIX_PATTERN = /\s+((amazon|apple tv) channels?|with ads)$/i;

/** Maps the Brazilian offers, one per service and offer type. */
export function mapOffers({results}: TmdbWatchProviders): OfferRecord[] {
  return OFFER_TYPES.flatMap(type => {
    const services = (results.BR?.[TMDB_OFFER_TYPES[type]] ?? []).map(
      mapStreamingService,
    );
    const servicesWithLogo = services.filter(service => service.logoPath);
    return uniqBy(
      [...servicesWithLogo, ...services],
      service => service.id,
    ).map(streamingService => ({type, streamingService}));
  });
}

function mapStreamingService(provider: TmdbProvider): StreamingServiceRecord {
  const knownService = KNOWN_STREAMING_SERVICES.find(({providerIds}) =>
    providerIds.includes(provider.provider_id),
  );
  if (knownService) {
    // A reseller's logo carries the reseller's badge.
    const isMainProvider = knownService.providerIds[0] === provider.provider_id;
    return {
      id: knownService.id,
      name: knownService.name,
      logoPath: isMainProvider ? provider.logo_path : null,
      displayPriority: KNOWN_STREAMING_SERVICES.indexOf(knownService),
    };
  }
  const name = provider.provider_name.replace(TIER_SUFFIX_PATTERN, '');
  return {
    // Not derived from the name: a renamed service would alert every watchlist again.
    id: `provider-${provider.provider_id}`,
    name,
    logoPath: provider.logo_path,
    displayPriority:
      KNOWN_STREAMING_SERVICES.length + (provider.display_priority ?? 0),
  };
}
