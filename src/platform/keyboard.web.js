// A browser makes room for its keyboard by itself.
export const keyboardTop = () => null;
export const watchKeyboard = () => () => {};
export const focusedInput = () => null;
