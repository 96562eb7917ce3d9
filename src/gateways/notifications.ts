export interface NotificationGateway {
  subscribeToTaps(listener: () => void): () => void;
}
