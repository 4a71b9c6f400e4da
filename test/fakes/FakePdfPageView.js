import { useEffect } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Loads at once. A test reports a failure by firing its 'error' event. */
export function FakePdfPageView({ pageNumber, onLoad, onError }) {
  const handleLoad = useLatestCallback(() => {
    onLoad?.();
  });
  useEffect(handleLoad, [handleLoad]);
  return <View testID={`pdf-view-${pageNumber}`} onError={onError} />;
}
