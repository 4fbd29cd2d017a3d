import { useCallback, useState } from 'react';

/** Returns [size, onLayout]. `size` is a view's { width, height }, or null before its first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    setSize(previous =>
      previous?.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);
  return [size, onLayout];
}
