import { useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { useServices } from '../../../context/ServicesContext';
import { PDF_COLORS } from '../../../theme/looks';
import { getSharpWidth } from './rasterSize';
import { usePdfPage } from './usePdfPage';

/** Android's viewer keeps 120 tiles of 256 px, and leaves the rest of a larger view blurred. */
const MAX_PIXEL_COUNT = Platform.select({ android: 6.5e6, default: 24e6 });

/** A page that is rasterized at `rasterWidth` pt, and scaled to `width` page units. */
function PageRaster({
  documentSession,
  pageNumber,
  rasterWidth,
  width,
  isHidden = false,
  onLoad,
  onError,
}) {
  const { PdfPageView } = useServices();
  const size = usePdfPage(documentSession.reader, pageNumber)?.size;
  if (!size) {
    return null;
  }
  const rasterSize = {
    width: rasterWidth,
    height: (rasterWidth * size.height) / size.width,
  };
  const transform = [{ scale: width / rasterWidth }];
  return (
    <View
      testID={isHidden ? undefined : `pdf-page-${pageNumber}`}
      style={[
        styles.raster,
        rasterSize,
        { transform },
        isHidden && styles.hidden,
      ]}
    >
      <PdfPageView
        path={documentSession.path}
        pageNumber={pageNumber}
        {...rasterSize}
        onLoad={onLoad}
        onError={onError}
      />
    </View>
  );
}

/** Sharper rasters for a zoomed page. The last one stays until its successor has loaded. */
function SharpRasters({ sharpWidth, ...rasterProps }) {
  const [loadedWidth, setLoadedWidth] = useState(sharpWidth);
  return [...new Set([loadedWidth, sharpWidth])].map(rasterWidth => (
    <PageRaster
      key={rasterWidth}
      rasterWidth={rasterWidth}
      onLoad={() => setLoadedWidth(rasterWidth)}
      {...rasterProps}
    />
  ));
}

/**
 * Draws `page`, in page units. Once it has loaded, its two neighbours load
 * unseen, so that a page turn only changes which one is visible.
 */
export function PageRasters({ documentSession, page, viewport, onError }) {
  const { pageNumber, size } = page;
  const { fitScale } = viewport.layout;
  const [loadedPageNumbers, setLoadedPageNumbers] = useState(() => new Set());
  const fitWidth = Math.round(size.width * fitScale);
  const sharpWidth = getSharpWidth({
    pageSize: size,
    fitWidth,
    zoom: viewport.settledTransform.scale / fitScale,
    pixelRatio: PixelRatio.get(),
    maxPixelCount: MAX_PIXEL_COUNT,
  });
  const mountedPageNumbers = (
    loadedPageNumbers.has(pageNumber) ? [-1, 0, 1] : [0]
  )
    .map(offset => pageNumber + offset)
    .filter(
      number => number >= 1 && number <= documentSession.reader.pageCount,
    );

  return (
    <View aria-hidden style={styles.paper}>
      {mountedPageNumbers.map(number => (
        <PageRaster
          key={number}
          documentSession={documentSession}
          pageNumber={number}
          rasterWidth={fitWidth}
          width={size.width}
          isHidden={number !== pageNumber}
          onLoad={() =>
            setLoadedPageNumbers(numbers => new Set(numbers).add(number))
          }
          onError={() => onError(number)}
        />
      ))}
      {sharpWidth !== null && (
        <SharpRasters
          key={pageNumber}
          documentSession={documentSession}
          pageNumber={pageNumber}
          sharpWidth={sharpWidth}
          width={size.width}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    ...StyleSheet.absoluteFill,
    backgroundColor: PDF_COLORS.page,
    boxShadow: PDF_COLORS.pageShadow,
  },
  raster: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'top left',
  },
  hidden: { opacity: 0 },
});
