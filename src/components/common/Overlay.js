import { NavigationContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { useOverlayStore } from '../../context/OverlayContext';
import { useBackHandler } from '../../hooks/useBackHandler';

/**
 * While mounted, has OverlayHost draw `renderContent(progress)` over a scrim.
 * `progress` is a shared value that runs to 1 on entry and back to 0 on exit.
 *
 * It replaces Modal, because iOS presents no Modal while a sibling is open or
 * closing, and a Modal covers toasts. The content gets the app's contexts and
 * the screen's navigation, but no context that a screen provides.
 */
export function Overlay({ renderContent, onClose }) {
  const id = useId();
  const navigation = useContext(NavigationContext);
  const saveOverlay = useOverlayStore(state => state.saveOverlay);

  useLayoutEffect(() => {
    saveOverlay({ id, isOpen: true, navigation, renderContent, onClose });
  }, [id, navigation, onClose, renderContent, saveOverlay]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      saveOverlay({ id, isOpen: false });
    };
  }, [id, saveOverlay]);

  useBackHandler(true, onClose);

  return null;
}
