import type { ReactElement, ReactNode } from 'react';

import type { Fakes } from '../../test/fakes/createFakes';

export interface PanelProps {
  fakes: Fakes;
}

interface PanelSectionProps {
  title: string;
  children: ReactNode;
}

export function PanelSection({ title, children }: PanelSectionProps): ReactElement {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

interface PanelCheckboxProps<Property extends string> {
  label: string;
  fake: Record<NoInfer<Property>, boolean>;
  property: Property;
}

/** Edits the boolean `property` of `fake`. */
export function PanelCheckbox<Property extends string>({
  label,
  fake,
  property,
}: PanelCheckboxProps<Property>): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        key={String(fake[property])}
        defaultChecked={fake[property]}
        onChange={(event) => Object.assign(fake, { [property]: event.target.checked })}
      />
    </label>
  );
}

interface PanelSelectProps<Fake, Property extends keyof Fake> {
  label: string;
  fake: Fake;
  property: Property;
  /** The selectable values, keyed by label. */
  options: Record<string, Fake[Property]>;
}

/** Sets `property` of `fake` to one of `options`. */
export function PanelSelect<Fake extends object, Property extends keyof Fake>({
  label,
  fake,
  property,
  options,
}: PanelSelectProps<Fake, Property>): ReactElement {
  const labels = Object.keys(options);
  const selectedLabel = labels.find(
    (name) => JSON.stringify(options[name]) === JSON.stringify(fake[property]),
  );
  return (
    <label>
      {label}
      <select
        key={selectedLabel}
        defaultValue={selectedLabel}
        onChange={(event) => Object.assign(fake, { [property]: options[event.target.value] })}
      >
        {selectedLabel === undefined && <option>From the scenario</option>}
        {labels.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

interface PanelJsonProps {
  value: unknown;
}

export function PanelJson({ value }: PanelJsonProps): ReactElement {
  return <pre>{JSON.stringify(value, null, 2)}</pre>;
}
