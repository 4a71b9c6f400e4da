import Plus from 'lucide-react-native/icons/plus';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ImportProgress } from './ImportProgress';
import { PagesIllustration } from './PagesIllustration';

/** In a shorter window, the illustration would push the buttons out of view. */
const MIN_ILLUSTRATED_HEIGHT = 540;

export function EmptyLibrary({ activeImport, onImport, onImportSample }) {
  const { height } = useWindowDimensions();

  return (
    <EmptyState
      illustration={
        height < MIN_ILLUSTRATED_HEIGHT ? <View /> : <PagesIllustration />
      }
      title="No documents yet — import a PDF."
      message="Mark it up, circle anything you want explained, and keep every answer as a note."
    >
      {activeImport ? (
        <ImportProgress {...activeImport} />
      ) : (
        <>
          <Button icon={Plus} label="Import PDF" onPress={onImport} />
          <Button
            variant="link"
            label="Try a sample"
            onPress={onImportSample}
          />
        </>
      )}
    </EmptyState>
  );
}
