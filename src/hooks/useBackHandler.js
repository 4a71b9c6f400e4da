import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../context/ServicesContext';

/**
 * Calls `onBack` for Android's back button while `isActive`. The handler that
 * became active last is the only one called; those of covered screens are skipped.
 */
export function useBackHandler(isActive, onBack) {
  const { backHandler } = useServices();
  const navigation = useContext(NavigationContext);

  const handleBackPress = useLatestCallback(() => {
    if (navigation && !navigation.isFocused()) {
      return false;
    }
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = backHandler.addEventListener(
      'hardwareBackPress',
      handleBackPress,
    );
    return () => subscription.remove();
  }, [backHandler, handleBackPress, isActive]);
}
