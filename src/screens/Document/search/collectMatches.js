/** A search stops at this many matches; nobody steps through more. */
export const MAX_MATCH_COUNT = 1000;

/** Shortest time between two progress reports, each of which renders the list. */
const REPORT_INTERVAL_MS = 120;

export const NO_RESULTS = { status: 'idle', matches: [], searchedPageCount: 0 };

/**
 * Searches `reader` for `query`, and calls `onResults` with the { status, matches,
 * searchedPageCount } so far. `status` is 'searching', and finally 'done',
 * 'truncated' or 'failed'. Returns a function that cancels the search.
 */
export function collectMatches(reader, query, onResults) {
  const controller = new AbortController();
  const { signal } = controller;
  let matches = [];
  let searchedPageCount = 0;
  let lastReportTime = Date.now();

  function reportResults(status) {
    if (!signal.aborted) {
      lastReportTime = Date.now();
      onResults({ status, matches, searchedPageCount });
    }
  }

  function onPageSearched({ pageNumber, matches: pageMatches }) {
    searchedPageCount = pageNumber;
    matches = matches.concat(
      pageMatches.map(match => ({ ...match, pageNumber })),
    );
    if (matches.length > MAX_MATCH_COUNT) {
      matches = matches.slice(0, MAX_MATCH_COUNT);
      reportResults('truncated');
      controller.abort();
    } else if (Date.now() - lastReportTime >= REPORT_INTERVAL_MS) {
      reportResults('searching');
    }
  }

  reader.searchText(query, { signal, onPageSearched }).then(
    () => reportResults('done'),
    () => reportResults('failed'),
  );
  return () => controller.abort();
}
