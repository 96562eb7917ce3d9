import type { ReactElement } from 'react';

import { PanelCheckbox, type PanelProps, PanelSection, PanelSelect } from './PanelControls';

const METHOD_OPTIONS = {
  'Face ID': 'faceId',
  'Touch ID': 'touchId',
  'Passcode only': 'passcode',
  'No passcode': 'none',
} as const;
const OUTCOME_OPTIONS = {
  Succeeds: 'succeeded',
  'Is canceled': 'canceled',
  Fails: 'failed',
  'Stays open': null,
} as const;
const PROMPT_OUTCOMES = ['succeeded', 'canceled', 'failed'] as const;

export function AuthenticationPanel({ fakes: { authentication } }: PanelProps): ReactElement {
  return (
    <PanelSection title="Authentication">
      <PanelSelect
        label="Method"
        fake={authentication}
        property="method"
        options={METHOD_OPTIONS}
      />
      <PanelSelect
        label="Prompt"
        fake={authentication}
        property="defaultOutcome"
        options={OUTCOME_OPTIONS}
      />
      <PanelCheckbox
        label="Authentication calls fail"
        fake={authentication}
        property="shouldFail"
      />
      {authentication.isPromptOpen && (
        <div>
          Close prompt:{' '}
          {PROMPT_OUTCOMES.map((outcome) => (
            <button key={outcome} onClick={() => authentication.closePrompt(outcome)}>
              {outcome}
            </button>
          ))}
        </div>
      )}
    </PanelSection>
  );
}
