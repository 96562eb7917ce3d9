import type { ReactElement } from 'react';

import {
  PanelCheckbox,
  PanelJson,
  type PanelProps,
  PanelSection,
  PanelSelect,
} from './PanelControls';
import { HEALTH_KINDS, type HealthKind } from '../../src/domain/health';

const ACCESS_OPTIONS: Record<string, HealthKind[]> = {
  Allowed: [...HEALTH_KINDS],
  'No mood (iOS 17)': ['headache', 'fatigue'],
  'Headache only': ['headache'],
  Denied: [],
};
const LATENCY_OPTIONS = { None: 0, Slow: 1000 };
const SHOWN_SAMPLE_COUNT = 6;

export function HealthPanel({ fakes: { health } }: PanelProps): ReactElement {
  const latestSamples = health.samples.slice(-SHOWN_SAMPLE_COUNT).reverse();
  return (
    <PanelSection title="Health">
      <PanelSelect
        label="Access"
        fake={health}
        property="authorizedKinds"
        options={ACCESS_OPTIONS}
      />
      <PanelSelect label="Latency" fake={health} property="latencyMs" options={LATENCY_OPTIONS} />
      <PanelCheckbox label="Authorization fails" fake={health} property="shouldFailAuthorization" />
      <PanelCheckbox label="Writes fail" fake={health} property="shouldFailWrites" />
      <PanelCheckbox label="Deletions fail" fake={health} property="shouldFailDeletes" />
      <PanelJson value={{ sampleCount: health.samples.length, latestSamples }} />
    </PanelSection>
  );
}
