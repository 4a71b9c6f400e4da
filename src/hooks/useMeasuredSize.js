import { useCallback, useState } from 'react';

/** Returns [size, onLayout] for a View. `size` is null until the first layout. */
export function useMeasuredSize() {
  const [size, setSize] = useState(null);

  const onLayout = useCallback(({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    // A view of a covered screen may report an empty layout.
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }, []);

  return [size, onLayout];
}
