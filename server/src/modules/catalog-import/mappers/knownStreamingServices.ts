interface KnownStreamingService {
  id: string;
  name: string;
  /** The main TMDB provider id, then the service's other tiers and reseller channels. */
  providerIds: number[];
}

/** In display order. */
export const KNOWN_STREAMING_SERVICES: KnownStreamingService[] = [
  {id: 'netflix', name: 'Netflix', providerIds: [8, 1796]},
  {id: 'prime-video', name: 'Prime Video', providerIds: [119, 2100]},
  {id: 'hbo-max', name: 'HBO Max', providerIds: [1899, 1825, 384]},
  {id: 'disney-plus', name: 'Disney+', providerIds: [337]},
  {id: 'globoplay', name: 'Globoplay', providerIds: [307]},
  {id: 'apple-tv', name: 'Apple TV', providerIds: [350, 2243]},
  {
    id: 'paramount-plus',
    name: 'Paramount+',
    providerIds: [531, 2303, 582, 1853],
  },
  {id: 'telecine', name: 'Telecine', providerIds: [2156]},
  {id: 'crunchyroll', name: 'Crunchyroll', providerIds: [283, 1968]},
  {id: 'mubi', name: 'MUBI', providerIds: [11, 201]},
  {id: 'claro-tv-plus', name: 'Claro tv+', providerIds: [484]},
  {id: 'kocowa', name: 'Kocowa', providerIds: [464]},
  {id: 'looke', name: 'Looke', providerIds: [47, 683]},
  {id: 'universal-plus', name: 'Universal+', providerIds: [1889]},
  {id: 'mgm-plus', name: 'MGM+', providerIds: [2141, 588, 2142]},
  {id: 'discovery-plus', name: 'Discovery+', providerIds: [520, 584]},
  {
    id: 'reserva-imovision',
    name: 'Reserva Imovision',
    providerIds: [1920, 2157],
  },
  {id: 'adrenalina-pura', name: 'Adrenalina Pura', providerIds: [2106, 2107]},
  {id: 'oldflix', name: 'Oldflix', providerIds: [499]},
  {id: 'claro-video', name: 'Claro video', providerIds: [167]},
  {id: 'apple-tv-store', name: 'Apple TV Store', providerIds: [2]},
  {id: 'amazon-video', name: 'Amazon Video', providerIds: [10]},
  {id: 'google-play', name: 'Google Play', providerIds: [3]},
];
