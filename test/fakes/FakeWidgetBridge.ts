import type { WidgetSnapshot } from '../../src/domain/widgetSnapshot';
import type { WidgetBridge } from '../../src/gateways/widget';

export class FakeWidgetBridge implements WidgetBridge {
  snapshot: WidgetSnapshot | null = null;
  /** The number of successful writes. */
  writeCount = 0;
  shouldFailWrites = false;

  write(snapshot: WidgetSnapshot | null): void {
    if (this.shouldFailWrites) {
      throw new Error('The widget write failed because shouldFailWrites is true');
    }
    this.snapshot = snapshot;
    this.writeCount += 1;
  }
}
