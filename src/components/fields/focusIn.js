import { Keyboard } from 'react-native';

/** Opens the keyboard on a view's text `input`, or closes it if there is none. */
const focusIn = (view, input) => (input ? input.focus() : Keyboard.dismiss());

export default focusIn;
