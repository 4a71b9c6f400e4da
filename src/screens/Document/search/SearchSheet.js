import SearchX from 'lucide-react-native/icons/search-x';
import TextSearch from 'lucide-react-native/icons/text-search';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/common/EmptyState';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { SearchField } from '../../../components/common/SearchField';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { Sheet } from '../../../components/common/Sheet';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { GAP } from '../../../theme/metrics';
import { MatchRow } from './MatchRow';

const EMPTY_STATES = {
  idle: {
    icon: TextSearch,
    title: 'Find a word or phrase',
    message: 'Matches are listed by page as they are found.',
  },
  done: {
    icon: SearchX,
    title: 'No matches',
    message: 'Try another spelling. Scanned pages may have no text to search.',
  },
  failed: {
    icon: SearchX,
    tone: 'danger',
    title: 'Couldn’t search this PDF',
    message: 'Its file could not be read. Reopen the document and try again.',
  },
};

function describeResults({ status, matches, searchedPageCount }) {
  const countText = `${matches.length} ${matches.length === 1 ? 'match' : 'matches'}`;
  switch (status) {
    case 'searching':
      return matches.length === 0 ? 'Searching…' : `${countText} so far`;
    case 'truncated':
      return `First ${countText}`;
    case 'failed':
      return `${countText}; couldn’t read past page ${searchedPageCount}`;
    default:
      return countText;
  }
}

function SearchResults({ search, pageCount }) {
  const { status, matches, searchedPageCount, selectedIndex } = search;
  const isSearching = status === 'searching';
  const summary = describeResults(search);
  useAnnouncement(isSearching || status === 'idle' ? null : summary);

  if (matches.length === 0 && !isSearching) {
    return <EmptyState {...EMPTY_STATES[status]} />;
  }
  return (
    <>
      <View style={styles.summary}>
        <SectionLabel tone="neutral">{summary}</SectionLabel>
        {isSearching && (
          <ProgressBar
            label="Pages searched"
            progress={searchedPageCount / pageCount}
            style={styles.progress}
          />
        )}
      </View>
      <FlatList
        data={matches}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: match, index }) => (
          <MatchRow
            match={match}
            isFirstOnPage={match.pageNumber !== matches[index - 1]?.pageNumber}
            isSelected={index === selectedIndex}
            onPress={() => search.selectMatch(index)}
          />
        )}
      />
    </>
  );
}

export function SearchSheet({ search, pageCount }) {
  return (
    <Sheet
      isOpen={search.isSheetOpen}
      title="Search"
      isScrollable={false}
      onClose={search.closeSheet}
    >
      <SearchField
        placeholder="Search this document"
        value={search.query}
        autoFocus={search.query === ''}
        onChangeText={search.changeQuery}
      />
      <View style={styles.results}>
        <SearchResults search={search} pageCount={pageCount} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the field still while results arrive.
  results: { height: 440, flexShrink: 1 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingBottom: 6,
  },
  progress: { flex: 1 },
});
