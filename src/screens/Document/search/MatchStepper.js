import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '../../../components/common/IconButton';
import { Toolbar } from '../../../components/common/Toolbar';
import { ToolbarButton } from '../../../components/common/ToolbarButton';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

/** Steps through the matches on the pages themselves, once one is selected. */
export function MatchStepper({ search }) {
  const { matches, selectedIndex, selectedMatch, selectMatch } = search;
  const position = `${selectedIndex + 1} of ${matches.length}`;
  useAnnouncement(
    `Match ${selectedIndex + 1}, page ${selectedMatch.pageNumber}`,
  );

  return (
    <Toolbar aria-label="Search matches">
      <ToolbarButton
        icon={Search}
        label={position}
        aria-label={`Match ${position}, show all`}
        onPress={search.openSheet}
      />
      <IconButton
        icon={ChevronUp}
        label="Previous match"
        onPress={() => selectMatch(selectedIndex - 1)}
      />
      <IconButton
        icon={ChevronDown}
        label="Next match"
        onPress={() => selectMatch(selectedIndex + 1)}
      />
      <IconButton icon={X} label="End search" onPress={search.endSearch} />
    </Toolbar>
  );
}
