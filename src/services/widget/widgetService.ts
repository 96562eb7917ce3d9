import { shallow } from 'zustand/vanilla/shallow';

import { createWidgetSnapshot, type WidgetSnapshot } from '../../domain/widgetSnapshot';
import type { ServiceContext, Startable } from '../serviceContext';

/** Keeps the widgets' snapshot equal to the latest reading in the chosen unit. */
export function createWidgetService({ gateways, stores }: ServiceContext): Startable {
  /** undefined while the stored snapshot is unknown: at launch and after a failed write. */
  let storedSnapshot: WidgetSnapshot | null | undefined;

  function syncSnapshot(): void {
    const { latest } = stores.pressure.getState().overview;
    const { unit } = stores.settings.getState();
    const snapshot = latest && createWidgetSnapshot(latest.reading, latest.trend, unit);
    if (shallow(snapshot, storedSnapshot)) {
      return;
    }
    try {
      gateways.widget.write(snapshot);
      storedSnapshot = snapshot;
    } catch {
      // The next change of either store retries the write.
      storedSnapshot = undefined;
    }
  }

  return {
    start() {
      syncSnapshot();
      const unsubscribers = [
        stores.pressure.subscribe(syncSnapshot),
        stores.settings.subscribe(syncSnapshot),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
