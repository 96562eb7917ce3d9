import { pressButton } from '../actions';
import { createHourlyEntries, expectRows, renderHistory, searchNotes } from './historyActions';

test.each(['headache', ' Head '])(
  'offers the Headache filter when no note contains %j',
  async (searchText) => {
    await renderHistory({
      entries: createHourlyEntries([{ note: 'aura', tags: ['headache'] }, { note: 'busy day' }]),
    });
    await searchNotes(searchText);

    await pressButton('Filter by Headache');

    expectRows(['aura']);
  },
);
