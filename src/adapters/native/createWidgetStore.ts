import AsyncStorage from '@react-native-async-storage/async-storage';
import {PixelRatio} from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import {getDeviceLocale} from '@/i18n/getDeviceLocale';
import {createSignedOutSnapshot} from '@/services/widget/createWidgetSnapshot';
import {renderAndroidWidget} from '@/widgets/AndroidWidget';
import type {WidgetSnapshot, WidgetStore} from '../WidgetStore';

/** As declared in app.json. */
const WIDGET_NAME = 'Watchlist';
const SNAPSHOT_KEY = 'widget/snapshot';

async function readSnapshot(): Promise<WidgetSnapshot> {
  const snapshotJson = await AsyncStorage.getItem(SNAPSHOT_KEY);
  return snapshotJson
    ? JSON.parse(snapshotJson)
    : createSignedOutSnapshot(getDeviceLocale());
}

function renderSnapshot(
  snapshot: WidgetSnapshot,
  {height}: WidgetInfo,
): WidgetRepresentation {
  return renderAndroidWidget(snapshot, height, PixelRatio.getFontScale());
}

/** The Android store; Metro selects `createWidgetStore.ios.ts` for iOS. */
export function createWidgetStore(): WidgetStore {
  // The launcher starts this task when the widget is added or resized, and every 30 minutes.
  registerWidgetTaskHandler(async ({widgetInfo, renderWidget}) =>
    renderWidget(renderSnapshot(await readSnapshot(), widgetInfo)),
  );
  return {
    saveSnapshot: async snapshot => {
      await AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: widgetInfo => renderSnapshot(snapshot, widgetInfo),
      });
    },
  };
}
