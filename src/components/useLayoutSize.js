import { useCallback, useState } from 'react';

/** Returns `[size, handleLayout]`; `size` is null until the view has been laid out. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback(event => {
    const { width, height } = event.nativeEvent.layout;
    // A covered screen can report an empty layout; keeping the last size avoids a redraw on return.
    if (width > 0 && height > 0) {
      setSize(current =>
        current?.width === width && current?.height === height ? current : { width, height },
      );
    }
  }, []);
  return [size, handleLayout];
}
