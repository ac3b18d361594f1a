import { type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Size } from './geometry';

interface MeasuredViewProps extends Omit<ViewProps, 'children'> {
  children: (size: Size) => ReactNode;
}

/** Gives its size to a drawing. `style` alone decides that size. */
export function MeasuredView({ children, ...props }: MeasuredViewProps) {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      {...props}
    >
      {size.width > 0 && <View style={StyleSheet.absoluteFill}>{children(size)}</View>}
    </View>
  );
}
