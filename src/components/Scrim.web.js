import { useEffect, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import returnFocus from './returnFocus.web.js';

let openSheets = 0;

const page = () => document.getElementById('root');

const countSheet = (change) => {
  openSheets += change;
  page().inert = openSheets > 0;
};

const refocus = () => {
  if (document.activeElement !== document.body) return;
  returnFocus([...document.querySelectorAll('[aria-modal]')].at(-1) ?? page());
};

/**
 * What lies around a sheet. A click on it closes the sheet. The page behind is out of the keyboard's
 * reach meanwhile, and gets its focus back after: Modal alone loses it if the sheet has an `autoFocus`.
 */
const Scrim = ({ onPress }) => {
  useLayoutEffect(() => {
    countSheet(1);
    return () => countSheet(-1);
  }, []);
  useEffect(() => refocus, []);
  return <View style={StyleSheet.absoluteFill} onClick={onPress} />;
};

export default Scrim;
