import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { Pager } from '../../../components/common/Pager';
import { GAP } from '../../../theme/metrics';

export function DocumentPager({ documentSession, isFloating, onLabelPress }) {
  const { document, pageNumber, goToPage } = documentSession;
  const { pageCount } = document;

  return (
    <Pager
      aria-label="PDF pages"
      pageNumber={pageNumber}
      pageCount={pageCount}
      previousButton={{
        label: 'Previous PDF page',
        onPress: () => goToPage(pageNumber - 1),
      }}
      labelButton={{ label: 'Go to page', onPress: onLabelPress }}
      nextButton={{
        icon: ChevronRight,
        label: 'Next PDF page',
        disabled: pageNumber === pageCount,
        onPress: () => goToPage(pageNumber + 1),
      }}
      style={!isFloating && styles.inline}
    />
  );
}

const styles = StyleSheet.create({
  inline: { marginRight: GAP, boxShadow: 'none' },
});
