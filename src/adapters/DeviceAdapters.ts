import type {ComponentType, JSXElementConstructor} from 'react';
import type {ViewProps} from 'react-native';
import type {
  Locale,
  PracticePack,
  ThemePreference,
} from '@/services/api/generated/api';
import type {FileSharing} from './FileSharing';
import type {PushGateway} from './PushGateway';
import type {ReminderScheduler} from './ReminderScheduler';
import type {WidgetStore} from './WidgetStore';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface LinearGradientProps extends ViewProps {
  colors: string[];
  locations?: number[];
  start: {x: number; y: number};
  end: {x: number; y: number};
}

/** The player fills its parent and plays while it is mounted. */
export interface TrailerPlayerProps {
  youtubeKey: string;
  isMuted: boolean;
  hasControls?: boolean;
  /** Reports the played fraction, from 0 to 1, about once a second. */
  onProgress?(fraction: number): void;
  onEnd(): void;
  onError(): void;
}

/** What only a phone can do. The entry point hands in the implementations. */
export interface DeviceAdapters {
  pushGateway: PushGateway;
  reminderScheduler: ReminderScheduler;
  secureStorage: SecureStorage;
  fileSharing: FileSharing;
  widgetStore: WidgetStore;
  /** Reads the practice pack that ships with the app. It needs no network. */
  readBundledPack(locale: Locale): Promise<PracticePack>;
  /** Themes what the system draws: the keyboard, its dialogs and the window behind the app. */
  applySystemTheme(preference: ThemePreference, backgroundColor: string): void;
  TrailerPlayer: ComponentType<TrailerPlayerProps>;
  LinearGradient: JSXElementConstructor<LinearGradientProps>;
}
