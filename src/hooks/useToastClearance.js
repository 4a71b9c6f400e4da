import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useToast } from '../context/ToastContext';

/**
 * Keeps toasts clear of the controls at the bottom of the focused screen, which
 * reach `height` above the bottom safe-area inset.
 */
export function useToastClearance(height) {
  const { reserveClearance } = useToast();
  useFocusEffect(
    useCallback(() => reserveClearance(height), [height, reserveClearance]),
  );
}
