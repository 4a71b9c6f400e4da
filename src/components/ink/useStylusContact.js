import PenLine from 'lucide-react-native/icons/pen-line';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useToast } from '../../context/ToastContext';

/**
 * Returns the handler of a stylus touching down at a window point. It plays the
 * haptic tap, and switches the input mode on the first contact ever.
 */
export function useStylusContact() {
  const { haptics } = useServices();
  const stores = useStores();
  const { showToast } = useToast();

  return useLatestCallback(windowPoint => {
    const settings = stores.settings.getState();
    if (settings.haptics) {
      haptics.playStylusTap(windowPoint);
    }
    if (!settings.hasDetectedStylus) {
      settings.updateSettings({ hasDetectedStylus: true, inputMode: 'stylus' });
      showToast({
        title: 'Stylus detected',
        message: 'Rest your hand on the page. Fingers now only move it.',
        icon: PenLine,
      });
    }
  });
}
