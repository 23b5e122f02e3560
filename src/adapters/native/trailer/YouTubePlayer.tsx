import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {StyleSheet} from 'react-native';
import {WebView, type WebViewMessageEvent} from 'react-native-webview';
import {useIsForeground} from '@/hooks/device/useIsForeground';
import type {TrailerPlayerProps} from '../../DeviceAdapters';
import {handleNavigationRequest, openExternalUrl} from './playerNavigation';
import {
  createPlayerHtml,
  PLAYER_ORIGIN,
  YOUTUBE_KEY_PATTERN,
} from './playerPage';

export const LOAD_TIMEOUT_MS = 15_000;

function PlayerWebView({
  youtubeKey,
  isMuted,
  hasControls = false,
  onProgress,
  onEnd,
  onError,
}: TrailerPlayerProps): ReactNode {
  // WebView's default type argument, `undefined`, makes its props `never`.
  const webViewRef = useRef<WebView<object>>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasPlayed, setHasPlayed] = useState(false);
  const isForeground = useIsForeground();
  const isKeyValid = YOUTUBE_KEY_PATTERN.test(youtubeKey);
  // With controls, the user can start a video whose autoplay the system blocked.
  const isLoaded = hasControls ? isReady : hasPlayed;
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isKeyValid) {
      reportError();
    } else if (!isLoaded && isForeground) {
      const timer = setTimeout(() => reportError(), LOAD_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [isKeyValid, isLoaded, isForeground]);

  // This effect precedes the next one, so that a muted video never starts with sound.
  useEffect(() => {
    if (isReady) {
      webViewRef.current?.injectJavaScript(
        `player.${isMuted ? 'mute' : 'unMute'}(); true;`,
      );
    }
  }, [isReady, isMuted]);

  // YouTube's terms forbid playback in the background.
  useEffect(() => {
    if (isReady) {
      webViewRef.current?.injectJavaScript(
        `player.${isForeground ? 'playVideo' : 'pauseVideo'}(); true;`,
      );
    }
  }, [isReady, isForeground]);

  function handleMessage({nativeEvent}: WebViewMessageEvent): void {
    const [messageType, fraction] = nativeEvent.data.split(':');
    switch (messageType) {
      case 'ready':
        return setIsReady(true);
      case 'progress':
        setHasPlayed(true);
        return onProgress?.(Number(fraction));
      case 'end':
        return onEnd();
      case 'error':
        return onError();
    }
  }

  return (
    isKeyValid && (
      <WebView<object>
        ref={webViewRef}
        source={{
          html: createPlayerHtml(youtubeKey, hasControls),
          baseUrl: PLAYER_ORIGIN,
        }}
        originWhitelist={['*']}
        allowsInlineMediaPlayback
        allowsFullscreenVideo={hasControls}
        mediaPlaybackRequiresUserAction={false}
        scrollEnabled={false}
        onMessage={handleMessage}
        onShouldStartLoadWithRequest={handleNavigationRequest}
        onOpenWindow={({nativeEvent}) => openExternalUrl(nativeEvent.targetUrl)}
        onError={() => onError()}
        onContentProcessDidTerminate={() => onError()}
        onRenderProcessGone={() => onError()}
        style={styles.webView}
      />
    )
  );
}

export function YouTubePlayer(props: TrailerPlayerProps): ReactNode {
  return <PlayerWebView key={props.youtubeKey} {...props} />;
}

const styles = StyleSheet.create({webView: {backgroundColor: 'transparent'}});
