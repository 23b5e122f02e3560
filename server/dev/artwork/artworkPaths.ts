export type ArtworkReference =
  | {kind: 'poster'; titleId: string}
  | {kind: 'backdrop'; titleId: string; variantIndex: number}
  | {kind: 'providerLogo'; providerId: number};

const POSTER_PATTERN = /^\/poster-(movie|series)-(\d+)\.jpg$/;
const BACKDROP_PATTERN = /^\/backdrop-(movie|series)-(\d+)-(\d{1,9})\.jpg$/;
const PROVIDER_LOGO_PATTERN = /^\/provider-(\d+)\.png$/;

/** `movie:603` gives `/poster-movie-603.jpg`. */
export function getPosterPath(titleId: string): string {
  return `/poster-${titleId.replace(':', '-')}.jpg`;
}

/**
 * `variantIndex` 0 is the main backdrop. Any greater integer is a gallery image
 * or an episode still.
 */
export function getBackdropPath(titleId: string, variantIndex: number): string {
  return `/backdrop-${titleId.replace(':', '-')}-${variantIndex}.jpg`;
}

export function getProviderLogoPath(providerId: number): string {
  return `/provider-${providerId}.png`;
}

/** The inverse of the functions above; `undefined` for any other path. */
export function parseArtworkPath(
  artworkPath: string,
): ArtworkReference | undefined {
  const posterMatch = POSTER_PATTERN.exec(artworkPath);
  if (posterMatch) {
    return {kind: 'poster', titleId: posterMatch.slice(1, 3).join(':')};
  }
  const backdropMatch = BACKDROP_PATTERN.exec(artworkPath);
  if (backdropMatch) {
    return {
      kind: 'backdrop',
      titleId: backdropMatch.slice(1, 3).join(':'),
      variantIndex: Number(backdropMatch[3]),
    };
  }
  const logoMatch = PROVIDER_LOGO_PATTERN.exec(artworkPath);
  if (logoMatch) {
    return {kind: 'providerLogo', providerId: Number(logoMatch[1])};
  }
  return undefined;
}
