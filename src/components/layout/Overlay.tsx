import { type PropsWithChildren, type ReactNode, useId, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

// Overlays are plain views, not native modals: iOS drops a modal that is presented while
// another one is being dismissed.
const useOverlayStore = create<Record<string, ReactNode>>(() => ({}));

/** Renders `children` above the navigator, in the `OverlayHost`. */
export function Overlay({ children }: PropsWithChildren) {
  const id = useId();

  useLayoutEffect(() => useOverlayStore.setState({ [id]: children }), [children, id]);
  useLayoutEffect(() => () => removeOverlay(id), [id]);

  return null;
}

function removeOverlay(id: string): void {
  const overlays = { ...useOverlayStore.getState() };
  delete overlays[id];
  useOverlayStore.setState(overlays, true);
}

/** Only the topmost layer is visible to screen readers. */
export function OverlayHost({ children }: PropsWithChildren) {
  const overlays = Object.entries(useOverlayStore());

  return (
    <View style={styles.fill}>
      <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {overlays.map(([id, overlay], index) => (
        <View
          key={id}
          aria-hidden={index < overlays.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {overlay}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
