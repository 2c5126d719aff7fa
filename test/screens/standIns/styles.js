import { StyleSheet } from 'react-native';
import attributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes.js';

const BROWSER_VALUE =
  /^-?[\d.]+(r?em|px|d?vh|vw|ch)$|^(sticky|fixed|grid|block|inline.*|.*calc\(.*)$/;

/** Fails the import of any of the app's files with a style that only a browser knows. */
const refuseWebStyles = () => {
  const { create } = StyleSheet;
  StyleSheet.create = (styles) => {
    const ours = !new Error().stack.split('\n')[2].includes('node_modules');
    for (const [key, value] of ours
      ? Object.values(styles).flatMap((style) => Object.entries(style ?? {}))
      : []) {
      if (!(key in attributes) || BROWSER_VALUE.test(value)) {
        throw new Error(`A phone has no style ${key}: ${value}`);
      }
    }
    return create(styles);
  };
};

export default refuseWebStyles;
