import { type ReactElement, useEffect, useReducer } from 'react';

import { AuthenticationPanel } from './AuthenticationPanel';
import { DevicePanel } from './DevicePanel';
import { FilePanel } from './FilePanel';
import { HealthPanel } from './HealthPanel';
import { MailPanel } from './MailPanel';
import { NotificationPanel } from './NotificationPanel';
import { type PanelProps, PanelSection } from './PanelControls';
import { WidgetPanel } from './WidgetPanel';
import { getScenarioName, SCENARIOS } from '../scenarios/selectScenario';

/** The fakes are plain mutable objects, so the panel polls them. */
const POLL_INTERVAL_MS = 500;

function openScenario(name: string): void {
  location.search = name === '' ? '' : `scenario=${name}`;
}

export function SidePanel({ fakes }: PanelProps): ReactElement {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(forceRender, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <PanelSection title="Scenario">
        <select
          aria-label="Scenario"
          value={getScenarioName() ?? ''}
          onChange={(event) => openScenario(event.target.value)}
        >
          <option value="">Persistent sample log</option>
          {Object.keys(SCENARIOS).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </PanelSection>
      <DevicePanel fakes={fakes} />
      <HealthPanel fakes={fakes} />
      <WidgetPanel fakes={fakes} />
      <NotificationPanel fakes={fakes} />
      <AuthenticationPanel fakes={fakes} />
      <FilePanel fakes={fakes} />
      <MailPanel fakes={fakes} />
    </>
  );
}
