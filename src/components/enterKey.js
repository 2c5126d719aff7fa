/** A text input's props for the Enter key. On a phone it closes the keyboard, as it does by default. */
export default {};
