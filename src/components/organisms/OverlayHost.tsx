import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  HasOverlayContext,
  OverlayContext,
  type OpenOverlay,
} from '@/context/OverlayContext';
import { useTheme } from '@/context/ThemeContext';

import { Appear } from '../atoms/Appear';
import { Deferred } from '../atoms/Deferred';
import { hideToast } from './Toast';

interface Overlay {
  element: ReactNode;
  id: number;
}

/**
 * Draws sheets and dialogs in the app's own view tree. A native Modal is a
 * separate window, which would stay in front of the lock screen.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const { scrimColor } = useTheme();
  const nextIdRef = useRef(0);

  const openOverlay = useCallback<OpenOverlay>((render) => {
    const id = nextIdRef.current;
    nextIdRef.current += 1;
    const element = render(() =>
      setOverlays((current) => current.filter((overlay) => overlay.id !== id)),
    );
    Keyboard.dismiss();
    hideToast();
    setOverlays((current) => [...current, { element, id }]);
  }, []);

  return (
    <OverlayContext value={openOverlay}>
      <View
        aria-hidden={overlays.length > 0}
        collapsable={false}
        style={{ flex: 1 }}
      >
        <HasOverlayContext value={overlays.length > 0}>
          {children}
        </HasOverlayContext>
      </View>
      {overlays.map(({ element, id }, index) => (
        <View
          aria-hidden={index < overlays.length - 1}
          collapsable={false}
          key={id}
          style={StyleSheet.absoluteFill}
        >
          <Appear
            motion="fade"
            style={[StyleSheet.absoluteFill, { backgroundColor: scrimColor }]}
          />
          <Deferred>{element}</Deferred>
        </View>
      ))}
    </OverlayContext>
  );
}
