import type { Stores } from './createStores';

export function incrementEntriesRevision(stores: Stores): void {
  stores.log.setState(({ entriesRevision }) => ({ entriesRevision: entriesRevision + 1 }));
}

export function showBanner(stores: Stores, message: string): void {
  stores.banner.setState({ message });
}

export function hideBanner(stores: Stores): void {
  stores.banner.setState({ message: null });
}
