import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {Linking, View} from 'react-native';
import {WebView} from 'react-native-webview';
import {LOAD_TIMEOUT_MS, YouTubePlayer} from './YouTubePlayer';

const injectJavaScript = jest.fn();

function FakeWebView({ref, ...props}) {
  useImperativeHandle(ref, () => ({injectJavaScript}));
  return <View testID="web-view" {...props} />;
}

jest.mock('react-native-webview', () => ({WebView: jest.fn()}));
WebView.mockImplementation(props => <FakeWebView {...props} />);

const PROPS = {
  youtubeKey: 'vKQi3bBA1y8',
  isMuted: true,
  onProgress: jest.fn(),
  onEnd: jest.fn(),
  onError: jest.fn(),
};

const renderPlayer = (props = {}) =>
  render(<YouTubePlayer {...PROPS} {...props} />);
const getWebView = () => screen.getByTestId('web-view');
const postMessage = data =>
  fireEvent(getWebView(), 'message', {nativeEvent: {data}});
const getPlayerCommands = () =>
  injectJavaScript.mock.calls.map(
    ([script]) => script.match(/player\.(\w+)/)[1],
  );

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  focusManager.setFocused(true);
});

afterEach(() => jest.useRealTimers());

it('mutes the video before playing it', async () => {
  await renderPlayer();

  await postMessage('ready');

  expect(getPlayerCommands()).toEqual(['mute', 'playVideo']);
});

it('unmutes without reloading the page', async () => {
  await renderPlayer();
  await postMessage('ready');
  const {source} = getWebView().props;

  await screen.rerender(<YouTubePlayer {...PROPS} isMuted={false} />);

  expect(getPlayerCommands().at(-1)).toBe('unMute');
  expect(getWebView().props.source).toEqual(source);
});

it('pauses when the app leaves the foreground', async () => {
  await renderPlayer();
  await postMessage('ready');

  await act(() => focusManager.setFocused(false));

  expect(getPlayerCommands().at(-1)).toBe('pauseVideo');
});

it.each([
  ['progress:0.25', 'onProgress', [0.25]],
  ['end', 'onEnd', []],
  ['error', 'onError', []],
])(
  'passes the message %s to %s',
  async (message, handlerName, expectedArguments) => {
    await renderPlayer();

    await postMessage(message);

    expect(PROPS[handlerName].mock.calls).toEqual([expectedArguments]);
  },
);

it.each([
  [1, 'ready'],
  [0, 'progress:0.01'],
])(
  'reports %i errors at the load timeout after the message %s',
  async (expectedErrorCount, message) => {
    await renderPlayer();
    await postMessage(message);

    await act(() => jest.advanceTimersByTime(LOAD_TIMEOUT_MS));

    expect(PROPS.onError).toHaveBeenCalledTimes(expectedErrorCount);
  },
);

it('reports a malformed key as an error without loading it', async () => {
  await renderPlayer({youtubeKey: "'</script>x"});

  expect(PROPS.onError).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('web-view')).toBeNull();
});

it.each([
  'https://app.matine.mobile/',
  'https://www.youtube.com/embed/vKQi3bBA1y8',
])('loads %s in the WebView', async url => {
  await renderPlayer();

  expect(getWebView().props.onShouldStartLoadWithRequest({url})).toBe(true);
});

it('opens any other page outside the app', async () => {
  const url = 'https://www.youtube.com/watch?v=vKQi3bBA1y8';
  await renderPlayer();

  const isAllowed = getWebView().props.onShouldStartLoadWithRequest({url});

  expect(isAllowed).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});
