// iOS keeps these values in a property list, which cannot hold null.

export interface WidgetRow {
  name: string;
  detail: string;
  detailColor: 'success' | 'warning' | 'secondaryText';
  url: string;
}

export interface WidgetSection {
  heading: string;
  url: string;
  rows: WidgetRow[];
  emptyMessage: string;
}

export interface WidgetEntry {
  startTimeMs: number;
  sections: WidgetSection[];
}

/** A timeline, oldest entry first, so that the widget stays true while the app is closed. */
export type WidgetSnapshot = [WidgetEntry, ...WidgetEntry[]];

export interface WidgetStore {
  saveSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
