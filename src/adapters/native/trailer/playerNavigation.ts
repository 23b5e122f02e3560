import {Linking} from 'react-native';
import {PLAYER_ORIGIN} from './playerPage';

const PAGE_URLS = ['about:blank', PLAYER_ORIGIN, `${PLAYER_ORIGIN}/`];
const EMBED_URL_PREFIX = 'https://www.youtube.com/embed/';

export function openExternalUrl(url: string): void {
  if (url.startsWith('https://')) {
    void Linking.openURL(url);
  }
}

/** Returns whether the WebView may load the URL; any other page opens outside the app. Android omits `isTopFrame`. */
export function handleNavigationRequest({
  url,
  isTopFrame = true,
}: {
  url: string;
  isTopFrame?: boolean;
}): boolean {
  const isPlayerRequest =
    !isTopFrame || PAGE_URLS.includes(url) || url.startsWith(EMBED_URL_PREFIX);
  if (!isPlayerRequest) {
    openExternalUrl(url);
  }
  return isPlayerRequest;
}
