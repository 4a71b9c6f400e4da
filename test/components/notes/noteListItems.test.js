import { getNoteListItems } from '../../../src/components/notes/noteListItems';
import { formatDay } from '../../../src/services/formatDay';
import { buildNote } from '../../builders/recordBuilder';
import { installFakeTimers } from '../../support/fakeTimers';

const NOTES = [
  ['noon', new Date(2027, 0, 8, 12)],
  ['midnight', new Date(2027, 0, 8, 0, 0)],
  ['before midnight', new Date(2027, 0, 7, 23, 59)],
  ['this year', new Date(2027, 0, 3)],
  ['last year', new Date(2026, 11, 18)],
].map(([questionText, date]) =>
  buildNote({ questionText, createdAt: date.toISOString() }),
);

function getItemLabels(notes, query) {
  return getNoteListItems(notes, query).map(
    ({ day, note }) => note?.questionText ?? formatDay(day),
  );
}

installFakeTimers();
beforeEach(() => jest.setSystemTime(new Date(2027, 0, 8, 13)));

test('notes are grouped by local day', () => {
  expect(getItemLabels(NOTES, '')).toEqual([
    'today',
    'noon',
    'midnight',
    'yesterday',
    'before midnight',
    'Jan 3',
    'this year',
    'Dec 18, 2026',
    'last year',
  ]);
});

test('a day without a matching note has no heading', () => {
  expect(getItemLabels(NOTES, 'before')).toEqual([
    'yesterday',
    'before midnight',
  ]);
});

test('a passage note is found by its passage', () => {
  const note = buildNote({
    kind: 'passage',
    passageText: 'drives ATP synthase',
  });

  expect(getNoteListItems([note, ...NOTES], 'atp')).toMatchObject([
    {},
    { note },
  ]);
});
