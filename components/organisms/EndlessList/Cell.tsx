import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A cell's size can be reported after the list has shrunk and the cell has been recycled. FlashList would look up the
 * old index and throw "index out of bounds, not enough layouts", so the report goes to the cell's present handler.
 */
export function Cell({ onLayout, index: _index, ...rest }: ViewProps & { index: number }) {
  const present = useRef(onLayout);
  useLayoutEffect(() => {
    present.current = onLayout;
    return () => void (present.current = undefined);
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => present.current?.(event)} />;
}
