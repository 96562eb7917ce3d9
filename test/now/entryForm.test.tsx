import { screen } from '@testing-library/react-native';

import {
  enterText,
  fillForm,
  moveToBackground,
  pressButton,
  saveEntry,
  selectMood,
} from '../actions';
import { renderApp } from '../renderApp';

function selectNotes(sqlite) {
  return sqlite.selectRows('SELECT note FROM entries').map((row) => row.note);
}

describe('the choices', () => {
  test.each([{ tags: ['Headache'] }, { note: 'aura' }])(
    'with only %j, a hint asks for a mood or condition',
    async (input) => {
      await renderApp();

      await fillForm(input);

      expect(screen.getByText('Choose a mood or condition to save')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    },
  );

  test.each([{ mood: 4 }, { condition: 3 }])('a second tap on %j clears it', async (input) => {
    await renderApp();
    await fillForm(input);

    await fillForm(input);

    expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  });

  test('a second tap on a tag clears it', async () => {
    await renderApp();

    await fillForm({ tags: ['Fatigue', 'Fatigue'] });

    expect(screen.getByRole('checkbox', { name: 'Fatigue' })).not.toBeChecked();
  });

  test('selecting and saving each play a haptic', async () => {
    const { fakes } = await renderApp();

    await saveEntry({ mood: 4 });

    expect(fakes.haptics.playedEffects).toEqual(['selection', 'success']);
  });
});

describe('the note', () => {
  test.each([
    ['surrounding whitespace', '  busy day \n', 'busy day'],
    ['only whitespace', ' \n ', null],
    ['300 emoji', '😀'.repeat(300), '😀'.repeat(300)],
    ['500 characters and padding', ` ${'a'.repeat(500)} `, 'a'.repeat(500)],
    ['a NUL character', 'before\0after', 'beforeafter'],
    ['SQL syntax', "'); DROP TABLE entries; --", "'); DROP TABLE entries; --"],
    ['JSON syntax', '{"a": [1, "\\n"]}', '{"a": [1, "\\n"]}'],
    ['only digits', '007', '007'],
  ])('with %s is stored as text', async (_description, note, expected) => {
    const { sqlite } = await renderApp();

    await saveEntry({ mood: 3, note });

    expect(selectNotes(sqlite)).toEqual([expected]);
  });

  test('over 500 characters is refused with an inline message', async () => {
    const { sqlite } = await renderApp();

    await saveEntry({ mood: 3, note: 'a'.repeat(501) });

    expect(screen.getByText('A note can be up to 500 characters.')).toBeOnTheScreen();
    expect(selectNotes(sqlite)).toEqual([]);
  });

  test('over 500 characters stays whole in the field', async () => {
    await renderApp();

    await saveEntry({ mood: 3, note: 'a'.repeat(900) });

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(900));
  });
});

describe('the draft', () => {
  test('is back after termination, without an entry', async () => {
    const { fakes, sqlite, restartApp } = await renderApp();
    await fillForm({ mood: 2, tags: ['Headache'], note: 'aura' });
    await moveToBackground(fakes);

    await restartApp();

    expect(screen.getByRole('radio', { name: 'Mood 2, Low' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Headache' })).toBeChecked();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('aura');
    expect(selectNotes(sqlite)).toEqual([]);
  });

  test('is gone after termination during the quiet line', async () => {
    const { sqlite, restartApp } = await renderApp();
    await saveEntry({ mood: 2, note: 'aura' });

    await restartApp();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
    expect(selectNotes(sqlite)).toEqual(['aura']);
  });

  test('reports a failed write', async () => {
    const { fakes } = await renderApp();
    fakes.database.shouldFailWrites = true;

    await selectMood(2);

    expect(screen.getByText(/Couldn't keep a draft/)).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  async function renderFailedSave() {
    const app = await renderApp();
    await selectMood(2);
    await enterText('Note', 'aura');
    app.fakes.database.shouldFailWrites = true;
    await pressButton('Save');
    return app;
  }

  test('keeps the form and says so', async () => {
    await renderFailedSave();

    expect(screen.getByRole('alert')).toHaveTextContent(
      "Couldn't save. Your entry is still here, so you can try again.",
    );
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('aura');
  });

  test('is announced', async () => {
    const { fakes } = await renderFailedSave();

    expect(fakes.accessibility.announcements.at(-1)).toMatch(/^Couldn't save/);
  });

  test('can be repeated', async () => {
    const { fakes, sqlite } = await renderFailedSave();
    fakes.database.shouldFailWrites = false;

    await pressButton('Save');

    expect(selectNotes(sqlite)).toEqual(['aura']);
  });
});
