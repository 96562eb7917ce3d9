import type { AccessibilityGateway } from '../../src/gateways/accessibility';
import type { Unsubscribe } from '../../src/gateways/subscription';

export class FakeAccessibilityGateway implements AccessibilityGateway {
  isReduceMotionEnabled = true;
  readonly announcements: string[] = [];

  announceMessage(message: string): void {
    this.announcements.push(message);
  }

  observeReduceMotion(listener: (isEnabled: boolean) => void): Unsubscribe {
    listener(this.isReduceMotionEnabled);
    return () => undefined;
  }
}
