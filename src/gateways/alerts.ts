export interface ConfirmationRequest {
  title: string;
  message: string;
  /** The label of the destructive button. */
  confirmLabel: string;
  cancelLabel: string;
}

export interface AlertGateway {
  /** Resolves to true if the user chooses the destructive button. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}
