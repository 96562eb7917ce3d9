import type { WidgetSnapshot } from '../domain/widgetSnapshot';

export interface WidgetBridge {
  /** Stores `snapshot`, or clears it if null, and redraws the widgets. Throws on failure. */
  write(snapshot: WidgetSnapshot | null): void;
}
