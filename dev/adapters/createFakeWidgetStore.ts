import type {WidgetSnapshot, WidgetStore} from '@/adapters/WidgetStore';

export interface FakeWidgetStore extends WidgetStore {
  snapshot: WidgetSnapshot | null;
}

export function createFakeWidgetStore(): FakeWidgetStore {
  const widgetStore: FakeWidgetStore = {
    snapshot: null,
    saveSnapshot: async snapshot => {
      widgetStore.snapshot = snapshot;
    },
  };
  return widgetStore;
}
