import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  selectTopOverlayId,
  useOverlayStore,
} from '../../context/OverlayContext';
import { ToastContext } from '../../context/ToastContext';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { GAP } from '../../theme/metrics';
import { Toast } from './Toast';

const SHORT_DURATION_MS = 4000;

/** Leaves time to read about a problem, or to reach the action. */
const LONG_DURATION_MS = 7000;

function isImportant({ options: { action, tone } }) {
  return Boolean(action) || tone === 'warning' || tone === 'danger';
}

/** Draws the latest toast above `children`, and so above every sheet and dialog. */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [clearance, setClearance] = useState(null);
  const nextIdRef = useRef(0);
  const hasOverlay = useOverlayStore(selectTopOverlayId) !== null;

  const actions = useMemo(
    () => ({
      showToast(options) {
        setToast({ id: nextIdRef.current++, options });
      },
      /** Returns a function that ends the reservation, unless a later one replaced it. */
      reserveClearance(height) {
        const reservation = { height };
        setClearance(reservation);
        return () =>
          setClearance(current => (current === reservation ? null : current));
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const duration = isImportant(toast) ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  // An earlier confirmation would cover the title of a sheet or dialog that opens.
  useEffect(() => {
    if (hasOverlay) {
      setToast(current => (current && isImportant(current) ? current : null));
    }
  }, [hasOverlay]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && (
        <ToastAnchor
          clearanceHeight={clearance?.height ?? 0}
          hasOverlay={hasOverlay}
        >
          <Toast
            key={toast.id}
            {...toast.options}
            onDismiss={() => setToast(null)}
          />
        </ToastAnchor>
      )}
    </ToastContext>
  );
}

/** Stands above the screen's controls, or at the top while the bottom is covered. */
function ToastAnchor({ clearanceHeight, hasOverlay, children }) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const position =
    hasOverlay || isKeyboardVisible
      ? { top: insets.top + GAP }
      : { bottom: insets.bottom + clearanceHeight + GAP };

  return <View style={[styles.anchor, position]}>{children}</View>;
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: 24,
    right: 24,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
