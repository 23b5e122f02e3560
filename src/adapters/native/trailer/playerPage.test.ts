import {runInNewContext} from 'node:vm';
import {createPlayerHtml} from './playerPage';

const PLAYER_STATE = {ENDED: 0, PLAYING: 1};

/** Runs the page's script against a stand-in for YouTube's IFrame API, a quarter into the video. */
function loadPlayerPage() {
  const page = {messages: [], events: null};
  const context = {
    ReactNativeWebView: {postMessage: message => page.messages.push(message)},
    setInterval: callback => callback(),
    YT: {
      PlayerState: PLAYER_STATE,
      Player: jest.fn((_elementId, {events}) => {
        page.events = events;
        return {
          getPlayerState: () => PLAYER_STATE.PLAYING,
          getCurrentTime: () => 30,
          getDuration: () => 120,
        };
      }),
    },
  };
  const [, script] = createPlayerHtml('vKQi3bBA1y8', false).match(
    /<script>(.*?)<\/script>/s,
  );
  runInNewContext(
    `window = this; ${script}; onYouTubeIframeAPIReady();`,
    context,
  );
  return page;
}

it.each([
  ['onReady', {}, ['ready', 'progress:0.25']],
  ['onStateChange', {data: PLAYER_STATE.PLAYING}, []],
  ['onStateChange', {data: PLAYER_STATE.ENDED}, ['end']],
  ['onError', {data: 150}, ['error']],
])(
  'answers the event %s %j with the messages %j',
  (eventName, event, expectedMessages) => {
    const page = loadPlayerPage();

    page.events[eventName](event);

    expect(page.messages).toEqual(expectedMessages);
  },
);
