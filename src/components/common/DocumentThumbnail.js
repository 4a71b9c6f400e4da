import FileText from 'lucide-react-native/icons/file-text';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useStyles } from '../../hooks/useStyles';
import { getDocumentPath } from '../../services/storage/documentFiles';

/** The box that the page is fitted into: the aspect ratio of US Letter. */
const MAX_WIDTH = 58;
const MAX_HEIGHT = 75;

function getThumbnailSize({ width, height }) {
  const scale = Math.min(MAX_WIDTH / width, MAX_HEIGHT / height);
  return {
    width: Math.ceil(width * scale),
    height: Math.ceil(height * scale),
  };
}

/** Memoized, because Android reloads the file whenever the view's props change. */
const FirstPage = memo(function FirstPage({ path, width, height }) {
  const { PdfPageView } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return null;
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      <PdfPageView
        path={path}
        pageNumber={1}
        width={width}
        height={height}
        onError={() => setHasFailed(true)}
      />
    </View>
  );
});

/** A document's first page, over a placeholder icon. The file is open only while `isVisible`. */
export function DocumentThumbnail({ document, isVisible = true }) {
  const { fileSystem } = useServices();
  const { colors } = useAppearance();
  const styles = useStyles(createStyles);
  const size = getThumbnailSize(document.firstPageSize);

  return (
    <View aria-hidden style={styles.slot}>
      <View style={styles.frame}>
        <View style={[styles.page, size]}>
          <FileText size={20} color={colors.iconMuted} />
          {isVisible && (
            <FirstPage path={getDocumentPath(fileSystem, document)} {...size} />
          )}
        </View>
      </View>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    slot: {
      width: MAX_WIDTH + 2,
      height: MAX_HEIGHT + 2,
      alignItems: 'center',
      justifyContent: 'center',
    },
    frame: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: 7,
    },
    page: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.surfaceMuted,
    },
  });
}
