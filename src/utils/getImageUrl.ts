/** TMDB's sizes for each kind of image, with their widths in pixels, smallest first. */
const IMAGE_SIZES = {
  poster: {w92: 92, w185: 185, w342: 342, w500: 500, w780: 780},
  backdrop: {w300: 300, w780: 780, w1280: 1280},
  profile: {w185: 185, h632: 421},
  still: {w185: 185, w300: 300},
  logo: {w92: 92, w185: 185, w300: 300},
};

/** Enlarging an image by up to a fifth is not visible, and often halves the download. */
const MAX_ENLARGEMENT = 1.2;

export type ImageKind = keyof typeof IMAGE_SIZES;

export function getImageUrl(
  baseUrl: string,
  path: string,
  kind: ImageKind,
  pixelWidth: number,
): string {
  const sizes = Object.entries(IMAGE_SIZES[kind]);
  const size =
    sizes.find(([, width]) => width * MAX_ENLARGEMENT >= pixelWidth) ??
    sizes.at(-1);
  return `${baseUrl}/${size?.[0]}${path}`;
}
