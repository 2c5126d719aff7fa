import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnShow } from '../hooks/useWorkspace.js';
import returnFocus from './returnFocus.web.js';

/** Holds a screen or a tab. It is out of the keyboard's reach while covered, and takes focus when shown. */
const Scene = ({ children }) => {
  const scene = useRef(null);
  const onShow = useOnShow();
  useEffect(() => {
    const { activeElement } = document;
    const settled =
      scene.current.contains(activeElement) || activeElement.closest('[role=tab], [aria-modal]');
    if (onShow && !settled) returnFocus(scene.current);
  }, [onShow]);
  return (
    <View
      ref={scene}
      inert={!onShow}
      tabIndex={-1}
      style={[styles.scene, !onShow && styles.covered]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ scene: { flex: 1 }, covered: { visibility: 'hidden' } });

export default Scene;
