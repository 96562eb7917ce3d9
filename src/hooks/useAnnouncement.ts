import { useEffect } from 'react';

import { useGateways } from '../contexts/GatewaysContext';

/** Has VoiceOver speak `message` whenever it changes to a value other than null. */
export function useAnnouncement(message: string | null): void {
  const { accessibility } = useGateways();

  useEffect(() => {
    if (message !== null) {
      accessibility.announceMessage(message);
    }
  }, [accessibility, message]);
}
