import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { DocumentThumbnail } from '../../../components/common/DocumentThumbnail';
import { useInkStore } from '../../../context/StoresContext';
import { useStyles } from '../../../hooks/useStyles';
import { getExportFileName } from '../../../services/pdf/export/exportFiles';
import { GAP, RADII } from '../../../theme/metrics';
import { TYPOGRAPHY } from '../../../theme/typography';
import { describeContents } from './exportTexts';

const NO_INK = { pdfPages: [], tabletPages: [] };

/** Shows the name and the contents of the copy. */
export function ExportFileCard({ document }) {
  const styles = useStyles(createStyles);
  const readDocumentInk = useInkStore(state => state.readDocumentInk);
  const [ink, setInk] = useState(NO_INK);

  useEffect(() => {
    // A failed read only hides the counts: the export reads again and reports it.
    readDocumentInk(document.id).then(setInk, () => setInk(NO_INK));
  }, [document.id, readDocumentInk]);

  return (
    <View style={styles.card}>
      <DocumentThumbnail document={document} />
      <View style={styles.texts}>
        <Text numberOfLines={3} style={styles.fileName}>
          {getExportFileName(document.title)}
        </Text>
        <Text style={styles.detail}>
          {describeContents(document.pageCount, ink)}
        </Text>
        <Text style={styles.detail}>Your original stays as it is.</Text>
      </View>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      padding: GAP,
      borderRadius: RADII.dialog,
      backgroundColor: colors.surfaceMuted,
    },
    texts: { flex: 1, gap: 1 },
    fileName: { ...TYPOGRAPHY.rowTitle, color: colors.text },
    detail: { ...TYPOGRAPHY.subtitle, color: colors.textMuted },
  });
}
