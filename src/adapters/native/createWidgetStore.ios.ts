import {createWidget} from 'expo-widgets';
import {getDeviceLocale} from '@/i18n/getDeviceLocale';
import {createSignedOutSnapshot} from '@/services/widget/createWidgetSnapshot';
import {darkColors, lightColors} from '@/styles/tokens';
import {IosWidget, type IosWidgetProps} from '@/widgets/IosWidget';
import type {WidgetEntry, WidgetStore} from '../WidgetStore';

/** As declared in app.json. */
const WIDGET_NAME = 'WatchlistWidget';

function toWidgetProps({sections}: WidgetEntry): IosWidgetProps {
  return {sections, lightColors, darkColors};
}

export function createWidgetStore(): WidgetStore {
  const [placeholderEntry] = createSignedOutSnapshot(getDeviceLocale());
  const widget = createWidget(
    WIDGET_NAME,
    IosWidget,
    toWidgetProps(placeholderEntry),
  );
  return {
    saveSnapshot: async snapshot =>
      widget.updateTimeline(
        snapshot.map(entry => ({
          date: new Date(Math.max(entry.startTimeMs, Date.now())),
          props: toWidgetProps(entry),
        })),
      ),
  };
}
