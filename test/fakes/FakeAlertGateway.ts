import type { AlertGateway, ConfirmationRequest } from '../../src/gateways/alerts';

export class FakeAlertGateway implements AlertGateway {
  visibleAlert: (ConfirmationRequest & { resolve: (isConfirmed: boolean) => void }) | null = null;

  requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
    return new Promise((resolve) => {
      this.visibleAlert = { ...request, resolve };
    });
  }

  pressButton(label: string): void {
    const alert = this.visibleAlert;
    if (alert === null || ![alert.confirmLabel, alert.cancelLabel].includes(label)) {
      throw new Error(`label must name a button of the visible alert, received "${label}"`);
    }
    this.visibleAlert = null;
    alert.resolve(label === alert.confirmLabel);
  }
}
