import appConfig from '../../../../app.json';

/** YouTube refuses a player whose referrer does not identify the app (error 153). */
export const PLAYER_ORIGIN = `https://${appConfig.expo.android.package}`;

/** The key becomes part of a script, so nothing else is accepted. */
export const YOUTUBE_KEY_PATTERN = /^[\w-]{11}$/;

/** A page that defines the global `player` of YouTube's IFrame API and posts `ready`, `progress:FRACTION`, `end` or `error`. */
export function createPlayerHtml(
  youtubeKey: string,
  hasControls: boolean,
): string {
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body, #player {display: block; width: 100%; height: 100%; margin: 0; overflow: hidden}</style>
<div id="player"></div>
<script>
  function sendMessage(message) {
    window.ReactNativeWebView.postMessage(message);
  }
  function reportProgress() {
    if (player.getPlayerState() === YT.PlayerState.PLAYING && player.getDuration() > 0) {
      sendMessage('progress:' + player.getCurrentTime() / player.getDuration());
    }
  }
  function onYouTubeIframeAPIReady() {
    window.player = new YT.Player('player', {
      videoId: '${youtubeKey}',
      playerVars: {controls: ${Number(hasControls)}, playsinline: 1, rel: 0, origin: '${PLAYER_ORIGIN}'},
      events: {
        onReady: () => {
          sendMessage('ready');
          setInterval(reportProgress, 1000);
        },
        onStateChange: event => event.data === YT.PlayerState.ENDED && sendMessage('end'),
        onError: () => sendMessage('error'),
      },
    });
  }
</script>
<script src="https://www.youtube.com/iframe_api" onerror="sendMessage('error')"></script>`;
}
