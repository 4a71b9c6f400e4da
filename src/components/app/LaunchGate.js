import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useStores } from '../../context/StoresContext';
import { FailureScreen } from './FailureScreen';

/** Renders `children` once the stored data has loaded. */
export function LaunchGate({ children }) {
  const { loadStores } = useStores();
  const { pageColors } = useAppearance();
  const [status, setStatus] = useState('loading');

  useEffect(() => {
    if (status === 'loading') {
      loadStores().then(
        () => setStatus('ready'),
        error =>
          setStatus(error.code === 'newer-format' ? 'outdated' : 'failed'),
      );
    }
  }, [loadStores, status]);

  switch (status) {
    case 'loading':
      return (
        <View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: pageColors.page },
          ]}
        />
      );
    case 'outdated':
      return (
        <FailureScreen
          icon={CircleArrowUp}
          title="Update Quillback"
          message="Your pages and notes were saved by a newer version. They are untouched, and will open once you update the app."
        />
      );
    case 'failed':
      return (
        <FailureScreen
          title="Your pages couldn’t be opened"
          message="Quillback couldn’t read its storage. Nothing was deleted. Check that this device has free space, then try again."
          onRetry={() => setStatus('loading')}
        />
      );
    default:
      return children;
  }
}
