import { formatCount } from '../../services/formatCount';
import { formatDay } from '../../services/formatDay';
import { MAX_PAGE_COUNT, MAX_PDF_BYTE_LENGTH } from '../../services/pdf/limits';

const MAX_PDF_MEGABYTES = MAX_PDF_BYTE_LENGTH / 1024 ** 2;

const IMPORT_ERROR_TEXTS = {
  'not-pdf': {
    title: 'This file isn’t a PDF',
    message:
      'Quillback opens PDFs only. Save or print the file as a PDF, then import that.',
  },
  damaged: {
    title: 'This PDF is damaged',
    message: 'It can’t be opened. Download it again, or ask for a new copy.',
  },
  'needs-password': {
    title: 'This PDF needs a password',
    message:
      'Open it in another app, save a copy without the password, then import that copy.',
  },
  'too-large': {
    title: 'This PDF is too large',
    message: `Quillback opens PDFs of up to ${MAX_PDF_MEGABYTES} MB. Split or compress it, then try again.`,
  },
  'too-many-pages': {
    title: 'This PDF has too many pages',
    message: `Quillback opens PDFs of up to ${formatCount(MAX_PAGE_COUNT, 'page')}. Split it, then import the parts.`,
  },
  'no-space': {
    title: 'There isn’t enough space',
    message:
      'Quillback keeps its own copy of each PDF. Free up some space on this device, then try again.',
  },
  'copy-failed': {
    title: 'This file couldn’t be read',
    message:
      'If it’s in a cloud drive, download it to this device first. Then try again.',
  },
};

/** Returns the { title, message } that names the cause of a failed import. */
export function getImportErrorText(error) {
  return IMPORT_ERROR_TEXTS[error.code] ?? IMPORT_ERROR_TEXTS['copy-failed'];
}

function hasBeenOpened({ importedAt, lastOpenedAt }) {
  return lastOpenedAt !== importedAt;
}

export function getReadingProgress(document) {
  return hasBeenOpened(document) ? document.lastPage / document.pageCount : 0;
}

/** Returns, for example, "412 pages · Opened today". */
export function describeDocument(document) {
  const { pageCount, lastOpenedAt } = document;
  const verb = hasBeenOpened(document) ? 'Opened' : 'Added';
  return `${formatCount(pageCount, 'page')} · ${verb} ${formatDay(lastOpenedAt)}`;
}

export function getDeletionWarning(noteCount) {
  const content =
    noteCount === 0
      ? 'annotations'
      : `annotations and ${formatCount(noteCount, 'note')}`;
  return `Its ${content} are deleted too. This can’t be undone.`;
}
