import {BackgroundTaskResult} from 'expo-background-task';
import {getDocumentAsync} from 'expo-document-picker';
import {File, Paths} from 'expo-file-system';
import {setItemAsync} from 'expo-secure-store';
import {defineTask} from 'expo-task-manager';
import {createWidget} from 'expo-widgets';
import {Appearance} from 'react-native';
import {registerWidgetTaskHandler} from 'react-native-android-widget';
import Share from 'react-native-share';
import {createSignedOutSnapshot} from '@/services/widget/createWidgetSnapshot';
import {applySystemTheme} from './applySystemTheme';
import {createWidgetStore as createIosWidgetStore} from './createWidgetStore.ios.ts';
import {createWidgetStore as createAndroidWidgetStore} from './createWidgetStore.ts';
import {fileSharing} from './fileSharing';
import {getApiUrl} from './getApiUrl';
import {registerBackgroundTask} from './registerBackgroundTask';
import {secureStorage} from './secureStorage';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));
jest.mock('expo-widgets', () => ({createWidget: jest.fn()}));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {Success: 1, Failed: 2},
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

async function createDocument(name, content) {
  const file = new File(Paths.document, name);
  await file.write(content);
  return file;
}

const readSharedFile = () => new File(Share.open.mock.lastCall[0].url).text();

afterEach(() => jest.restoreAllMocks());

describe('file sharing', () => {
  it('shares text as a named file, and accepts a dismissed sheet', async () => {
    await fileSharing.shareTextFile({
      name: 'lista.csv',
      mimeType: 'text/csv',
      content: 'Ação',
    });

    expect(Share.open).toHaveBeenLastCalledWith({
      url: `${Paths.cache.uri}lista.csv`,
      type: 'text/csv',
      failOnCancel: false,
    });
    expect(await readSharedFile()).toBe('Ação');
  });

  it('shares a captured image whose path has no scheme', async () => {
    const {uri} = await createDocument('capture.png', 'pixels');

    await fileSharing.shareImage(uri.replace('file://', ''));

    expect(await readSharedFile()).toBe('pixels');
  });

  it('reads the picked files', async () => {
    const {uri} = await createDocument('copy', 'abc');
    getDocumentAsync.mockResolvedValue({assets: [{name: 'ratings.csv', uri}]});

    const [file] = await fileSharing.pickFiles();

    expect(file).toMatchObject({name: 'ratings.csv', byteCount: 3});
    expect([...(await file.readBytes())]).toEqual([97, 98, 99]);
  });

  it('returns no files when the picker is dismissed', async () => {
    getDocumentAsync.mockResolvedValue({canceled: true, assets: null});

    expect(await fileSharing.pickFiles()).toEqual([]);
  });
});

describe('the widget store', () => {
  const [entry] = createSignedOutSnapshot('es');

  it("gives the saved snapshot to Android's headless task", async () => {
    const renderWidget = jest.fn();
    await createAndroidWidgetStore().saveSnapshot([entry]);
    const [handleTask] = registerWidgetTaskHandler.mock.lastCall;

    await handleTask({widgetInfo: {height: 190}, renderWidget});

    expect(JSON.stringify(renderWidget.mock.lastCall)).toContain(
      'Inicia sesión para ver',
    );
  });

  it('gives WidgetKit a timeline entry for each snapshot entry', async () => {
    const updateTimeline = jest.fn();
    createWidget.mockReturnValue({updateTimeline});
    jest.spyOn(Date, 'now').mockReturnValue(1000);

    await createIosWidgetStore().saveSnapshot([
      entry,
      {...entry, startTimeMs: 5000},
    ]);

    expect(updateTimeline.mock.lastCall[0]).toMatchObject([
      {date: new Date(1000), props: {sections: entry.sections}},
      {date: new Date(5000)},
    ]);
  });
});

describe('without EXPO_PUBLIC_API_URL', () => {
  beforeEach(() => {
    delete process.env.EXPO_PUBLIC_API_URL;
  });

  it('uses the dev server in a debug build', () => {
    expect(getApiUrl()).toBe('http://127.0.0.1:3000');
  });

  it('names the variable in a release build', () => {
    jest.replaceProperty(globalThis, '__DEV__', false);

    expect(getApiUrl).toThrow(/EXPO_PUBLIC_API_URL was not set/);
  });
});

it('stores the token so that a locked phone can read it', async () => {
  await secureStorage.setItem('sessionToken', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('sessionToken', 'secret', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

it('removes the color scheme override for the system theme', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  applySystemTheme('system', '#05040D');

  expect(setColorScheme).toHaveBeenCalledWith('auto');
});

it('reports a failed background refresh to the system', async () => {
  await registerBackgroundTask(() => Promise.reject(new Error('timeout')));
  const [, runTask] = defineTask.mock.lastCall;

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});
