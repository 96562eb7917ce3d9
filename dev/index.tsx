import './browser/preview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { BrowserWindowOverlay } from './browser/BrowserWindowOverlay';
import { PhoneFrame } from './browser/PhoneFrame';
import { browserAlertGateway } from './browser/browserAlertGateway';
import { browserLocaleGateway } from './browser/browserLocaleGateway';
import { connectFakesToBrowser } from './browser/connectFakesToBrowser';
import { createDevFakes } from './createDevFakes';
import { SidePanel } from './panel/SidePanel';
import { selectScenario } from './scenarios/selectScenario';
import type { Gateways } from '../src/gateways/gateways';

const fakes = createDevFakes(selectScenario());
connectFakesToBrowser(fakes);
// Browser tests read and change the fakes through this global.
Object.assign(globalThis, { stillairFakes: fakes });

const gateways: Gateways = {
  ...fakes,
  alerts: browserAlertGateway,
  locale: browserLocaleGateway,
  NativeDatePicker: BrowserDatePicker,
  WindowOverlay: BrowserWindowOverlay,
};

function DevRoot(): ReactElement {
  return (
    <PhoneFrame>
      <App gateways={gateways} />
    </PhoneFrame>
  );
}

registerRootComponent(DevRoot);

if (matchMedia('(min-width: 800px)').matches) {
  const panel = Object.assign(document.createElement('aside'), { id: 'panel' });
  createRoot(document.documentElement.appendChild(panel)).render(<SidePanel fakes={fakes} />);
}
