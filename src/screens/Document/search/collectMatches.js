/** A search stops at this many matches; nobody steps through more. */
export const MAX_MATCH_COUNT = 1000;

/** Each report renders the screen and so slows the search. Progress alone is reported less often. */
const MATCH_REPORT_INTERVAL_MS = 120;
const PROGRESS_REPORT_INTERVAL_MS = 1000;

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
  let reportedMatchCount = 0;

  function reportResults(status) {
    if (!signal.aborted) {
      lastReportTime = Date.now();
      reportedMatchCount = matches.length;
      onResults({ status, matches, searchedPageCount });
    }
  }

  function onPageSearched({ pageNumber, matches: pageMatches }) {
    searchedPageCount = pageNumber;
    matches = matches.concat(
      pageMatches.map(match => ({ ...match, pageNumber })),
    );
    const reportInterval =
      matches.length > reportedMatchCount
        ? MATCH_REPORT_INTERVAL_MS
        : PROGRESS_REPORT_INTERVAL_MS;
    if (matches.length > MAX_MATCH_COUNT) {
      matches = matches.slice(0, MAX_MATCH_COUNT);
      reportResults('truncated');
      controller.abort();
    } else if (Date.now() - lastReportTime >= reportInterval) {
      reportResults('searching');
    }
  }

  reader.searchText(query, { signal, onPageSearched }).then(
    () => reportResults('done'),
    () => reportResults('failed'),
  );
  return () => controller.abort();
}
