import { readdirSync } from 'node:fs';
import path from 'node:path';

import { findControl, listControls } from './nativeControls';
import { SCREEN_STATES } from './screenStates';

/** The roles that a control may have, each with the state that it must expose. */
const REQUIRED_STATES = {
  button: {},
  checkbox: { isChecked: expect.any(Boolean) },
  radio: { isChecked: expect.any(Boolean) },
  switch: { value: expect.any(Boolean) },
  picker: { value: expect.any(Number) },
  textField: { value: expect.any(String) },
  // A touch on a chart shows one value. Its label summarizes the values instead.
  img: {},
};

function getExpectedControl(control) {
  return {
    ...control,
    role: expect.stringMatching(`^(${Object.keys(REQUIRED_STATES).join('|')})$`),
    label: expect.stringMatching(/\w/),
    isFocusable: true,
    isDisabled: control.ignoresTouches,
    ...REQUIRED_STATES[control.role],
  };
}

test.each(SCREEN_STATES)(
  'every control of $name has a role, a label and its state',
  async ({ renderState, controlLabel = /^Settings, tab/ }) => {
    await renderState();

    const controls = listControls();

    expect(findControl(controlLabel)).toBeDefined();
    expect(controls).toEqual(controls.map(getExpectedControl));
  },
);

test('SCREEN_STATES includes every screen and sheet component', () => {
  const componentNames = readdirSync(path.join(__dirname, '../../src'), { recursive: true })
    .map((filePath) => path.basename(filePath, '.tsx'))
    .filter((name) => /\w(Screen|Sheet)$/.test(name) && name !== 'TabScreen');

  const coveredNames = SCREEN_STATES.map(({ name }) => name.split(' ')[0]);

  expect(componentNames).toContain('NowScreen');
  expect(coveredNames).toEqual(expect.arrayContaining(componentNames));
});
