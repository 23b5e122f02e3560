import {BookmarkIcon} from '@solar-icons/react-native/bold/bookmark';
import {EyeIcon} from '@solar-icons/react-native/bold/eye';
import {HeartIcon} from '@solar-icons/react-native/bold/heart';
import {StarIcon} from '@solar-icons/react-native/bold/star';

export const IMPORTED_LISTS = [
  'watched',
  'ratings',
  'watchlist',
  'favorites',
] as const;

export const LIST_APPEARANCE = {
  watched: {icon: EyeIcon, iconColor: 'green'},
  ratings: {icon: StarIcon, iconColor: 'amber'},
  watchlist: {icon: BookmarkIcon, iconColor: 'accent'},
  favorites: {icon: HeartIcon, iconColor: 'pink'},
} as const;
