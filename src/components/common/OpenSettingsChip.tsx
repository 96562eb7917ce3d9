import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { useGateways } from '../../contexts/GatewaysContext';

export function OpenSettingsChip(): ReactElement {
  const { links } = useGateways();
  return <Chip role="button" label="Open Settings" onPress={() => links.openSystemSettings()} />;
}
