import { startOfDay } from 'date-fns/startOfDay';
import { createTextFilter } from '../../services/textFilter';
import { getNoteTitle } from './noteTexts';

const filterNotes = createTextFilter(
  note => `${getNoteTitle(note)} ${note.answerText}`,
);

/**
 * Returns the rows for those of `notes` (newest first) that match `query`:
 * { id, day } at the start of each local day, and { id, note } for each note.
 */
export function getNoteListItems(notes, query) {
  const items = [];
  let day = null;
  for (const note of filterNotes(notes, query)) {
    // ISO timestamps sort as strings, so a date is parsed only once per day.
    if (day === null || note.createdAt < day) {
      day = startOfDay(note.createdAt).toISOString();
      items.push({ id: day, day });
    }
    items.push({ id: note.id, note });
  }
  return items;
}
