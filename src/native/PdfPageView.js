import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

/** Without this, react-native-pdf shows a percentage while it resolves the path. */
function renderNothing() {
  return null;
}

/** Shows one page, in a `width` and `height` that have the page's aspect ratio. */
export function PdfPageView({
  path,
  pageNumber,
  width,
  height,
  onLoad,
  onError,
}) {
  return (
    <View style={styles.container}>
      <Pdf
        // The native views fit and rasterize a page only when they load it.
        key={`${pageNumber}:${width}`}
        source={{ uri: `file://${encodeURI(path)}` }}
        page={pageNumber}
        singlePage
        spacing={0}
        // PDFKit's default minimum scale would leave a thumbnail zoomed in.
        maxScale={1}
        onLoadComplete={onLoad}
        onError={onError}
        renderActivityIndicator={renderNothing}
        style={[styles.page, { width, height }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  // Until the page is drawn, whatever lies below shows through. Android treats
  // 'transparent' as no background, and the viewer then paints white.
  page: { backgroundColor: 'rgba(255, 255, 255, 0)' },
});
