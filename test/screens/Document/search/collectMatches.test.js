import {
  collectMatches,
  MAX_MATCH_COUNT,
} from '../../../../src/screens/Document/search/collectMatches';
import { installFakeTimers } from '../../../support/fakeTimers';

installFakeTimers();

/** Starts a search that never ends, and whose pages the test reports. */
function startSearch() {
  const reader = { searchText: jest.fn(() => new Promise(() => {})) };
  const onResults = jest.fn();
  const cancelSearch = collectMatches(reader, 'cell', onResults);
  const [, { signal, onPageSearched }] = reader.searchText.mock.lastCall;
  jest.advanceTimersByTime(1000);
  return { signal, onPageSearched, onResults, cancelSearch };
}

test('matches are reported before the search ends', () => {
  const { onPageSearched, onResults } = startSearch();

  onPageSearched({ pageNumber: 7, matches: [{ match: 'cell' }] });

  expect(onResults).toHaveBeenCalledWith({
    status: 'searching',
    matches: [{ match: 'cell', pageNumber: 7 }],
    searchedPageCount: 7,
  });
});

test('the search stops beyond MAX_MATCH_COUNT', () => {
  const { signal, onPageSearched } = startSearch();

  onPageSearched({
    pageNumber: 1,
    matches: Array(MAX_MATCH_COUNT + 1).fill({}),
  });

  expect(signal.aborted).toBe(true);
});

test('a cancelled search reports nothing more', () => {
  const { onPageSearched, onResults, cancelSearch } = startSearch();

  cancelSearch();
  onPageSearched({ pageNumber: 1, matches: [{ match: 'cell' }] });

  expect(onResults).not.toHaveBeenCalled();
});

test('a page without matches does not repeat a recent report', () => {
  const { onPageSearched, onResults } = startSearch();
  onPageSearched({ pageNumber: 1, matches: [] });
  jest.advanceTimersByTime(500);

  onPageSearched({ pageNumber: 2, matches: [] });

  expect(onResults).toHaveBeenCalledTimes(1);
});

test('a new match is reported sooner than progress alone', () => {
  const { onPageSearched, onResults } = startSearch();
  onPageSearched({ pageNumber: 1, matches: [] });
  jest.advanceTimersByTime(500);

  onPageSearched({ pageNumber: 2, matches: [{ match: 'cell' }] });

  expect(onResults).toHaveBeenCalledTimes(2);
});
