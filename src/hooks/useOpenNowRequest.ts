import { useEffect, useEffectEvent } from 'react';

import { useGateways } from '../contexts/GatewaysContext';

/** Calls `listener` when a widget or a reminder is tapped while the app is running. */
export function useOpenNowRequest(listener: () => void): void {
  const { links, notifications } = useGateways();
  const handleRequest = useEffectEvent(listener);

  useEffect(() => links.subscribe(() => handleRequest()), [links]);
  useEffect(() => notifications.subscribeToTaps(() => handleRequest()), [notifications]);
}
