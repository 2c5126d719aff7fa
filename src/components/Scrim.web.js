import { useEffect, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import returnFocus from './returnFocus.web.js';

// The page and each open sheet, from the bottom up.
let layers = [document.getElementById('root')];

const setLayers = (next) => {
  layers = next;
  layers.forEach((layer) => layer.toggleAttribute('inert', layer !== layers.at(-1)));
};

const refocus = () => document.activeElement === document.body && returnFocus(layers.at(-1));

/**
 * What lies around a sheet. A click on it closes the sheet. All behind is out of the keyboard's reach
 * meanwhile, and gets its focus back after: Modal alone loses it if the sheet has an `autoFocus`.
 */
const Scrim = ({ onPress }) => {
  const scrim = useRef(null);
  useLayoutEffect(() => {
    const layer = scrim.current.closest('body > div');
    setLayers([...layers, layer]);
    return () => setLayers(layers.filter((other) => other !== layer));
  }, []);
  useEffect(() => refocus, []);
  return <View ref={scrim} style={StyleSheet.absoluteFill} onClick={onPress} />;
};

export default Scrim;
