interface ProviderMonogram {
  text: string;
  color: string;
  /** TMDB ids of the service, its other tiers and its reseller channels. */
  providerIds: number[];
}

export const PROVIDER_MONOGRAMS: ProviderMonogram[] = [
  {text: 'N', color: '#C9151E', providerIds: [8, 1796]}, // Netflix
  {text: 'pv', color: '#0F6FDE', providerIds: [119, 2100, 10]}, // Prime Video, Amazon Video
  {text: 'HBO', color: '#2B2A72', providerIds: [1899, 1825]}, // HBO Max
  {text: 'D+', color: '#0B5563', providerIds: [337]}, // Disney Plus
  {text: 'g', color: '#E0342B', providerIds: [307]}, // Globoplay
  {text: 'tv', color: '#333336', providerIds: [350, 2243, 2]}, // Apple TV and its store
  {text: 'P+', color: '#1652E0', providerIds: [531, 2303, 582, 1853]}, // Paramount Plus
  {text: 'cr', color: '#D4570A', providerIds: [283, 1968]}, // Crunchyroll
  {text: 'M', color: '#14238C', providerIds: [11, 201]}, // MUBI
  {text: 'L', color: '#8A2BB8', providerIds: [47, 683]}, // Looke
  {text: 'RI', color: '#8C1D35', providerIds: [1920, 2157]}, // Reserva Imovision
  {text: 'd+', color: '#2447A8', providerIds: [520, 584]}, // Discovery+
  {text: 'TC', color: '#B3122E', providerIds: [2156]}, // Telecine
  {text: 'U+', color: '#5B4BC4', providerIds: [1889]}, // Universal+
  {text: 'MGM', color: '#8A6A1C', providerIds: [2141, 588, 2142]}, // MGM+
  {text: 'AP', color: '#B8400F', providerIds: [2106, 2107]}, // Adrenalina Pura
  {text: 'C+', color: '#C42B20', providerIds: [484]}, // Claro tv+
  {text: 'cv', color: '#A32219', providerIds: [167]}, // Claro video
  {text: 'K', color: '#5F2A9E', providerIds: [464]}, // Kocowa
  {text: 'O', color: '#7A4A24', providerIds: [499]}, // Oldflix
  {text: 'GP', color: '#0B7F5B', providerIds: [3]}, // Google Play Movies
  {text: 'pl', color: '#3D3A8F', providerIds: [300]}, // Pluto TV
  {text: 'MP', color: '#9A7400', providerIds: [2302]}, // Mercado Play
];
