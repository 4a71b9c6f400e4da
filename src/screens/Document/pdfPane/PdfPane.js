import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { PdfCanvas } from './PdfCanvas';
import { usePdfPage } from './usePdfPage';

/** Shows the current PDF page, or says that this one page cannot be shown. */
export function PdfPane({ documentSession, layout, ...canvasProps }) {
  const page = usePdfPage(documentSession.reader, documentSession.pageNumber);
  const [failedPageNumbers, setFailedPageNumbers] = useState([]);

  if (page && (!page.size || failedPageNumbers.includes(page.pageNumber))) {
    return (
      <View
        style={[layout.pdfPaneSize, { paddingBottom: layout.pdfInsets.bottom }]}
      >
        <EmptyState
          icon={FileX}
          tone="warning"
          title={`Couldn’t show page ${page.pageNumber}`}
          message="This page of the PDF may be damaged. You can still turn to the others."
        >
          <Button
            label="Try again"
            variant="tinted"
            onPress={documentSession.retryOpening}
          />
        </EmptyState>
      </View>
    );
  }
  return (
    <View style={layout.pdfPaneSize}>
      {page && (
        <PdfCanvas
          documentSession={documentSession}
          page={page}
          layout={layout}
          onPageError={pageNumber =>
            setFailedPageNumbers(numbers => [...numbers, pageNumber])
          }
          {...canvasProps}
        />
      )}
    </View>
  );
}
