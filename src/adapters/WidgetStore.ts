export interface WidgetSnapshot {
  isSignedIn: boolean;
}

export interface WidgetStore {
  saveSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
