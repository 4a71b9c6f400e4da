import { useEffect, useState } from 'react';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { collectMatches, NO_RESULTS } from './collectMatches';

/** The search starts once typing has paused for this long. */
const DEBOUNCE_DELAY_MS = 250;

/** Holds the query, its results, the selected match, and whether the search sheet is open. */
export function useDocumentSearch({ reader, goToPage }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [query, setQuery] = useState('');
  const [results, setResults] = useState(NO_RESULTS);
  const [selectedIndex, setSelectedIndex] = useState(null);

  useEffect(() => {
    if (query.trim() === '') {
      return undefined;
    }
    let cancelSearch = null;
    const timeoutId = setTimeout(() => {
      cancelSearch = collectMatches(reader, query, setResults);
    }, DEBOUNCE_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      cancelSearch?.();
    };
  }, [query, reader]);

  function changeQuery(nextQuery) {
    if (nextQuery !== query) {
      const status = nextQuery.trim() === '' ? 'idle' : 'searching';
      setQuery(nextQuery);
      setResults({ ...NO_RESULTS, status });
      setSelectedIndex(null);
    }
  }

  function endSearch() {
    changeQuery('');
  }

  /** An `index` beyond either end of the matches wraps around. */
  function selectMatch(index) {
    const { matches } = results;
    const wrappedIndex = (index + matches.length) % matches.length;
    setSelectedIndex(wrappedIndex);
    setIsSheetOpen(false);
    goToPage(matches[wrappedIndex].pageNumber);
  }

  function closeSheet() {
    setIsSheetOpen(false);
    if (selectedIndex === null) {
      endSearch();
    }
  }

  useBackHandler(selectedIndex !== null, endSearch);

  return {
    ...results,
    query,
    selectedIndex,
    selectedMatch:
      selectedIndex === null ? null : results.matches[selectedIndex],
    isSheetOpen,
    openSheet: () => setIsSheetOpen(true),
    closeSheet,
    changeQuery,
    selectMatch,
    endSearch,
  };
}
