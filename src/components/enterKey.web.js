/** A text input's props for the Enter key. It keeps the focus, and in a sheet presses the main button. */
export default {
  blurOnSubmit: false,
  onSubmitEditing: ({ target }) =>
    [...(target.closest('[aria-modal]')?.querySelectorAll('[data-kind=main]') ?? [])]
      .at(-1)
      ?.click(),
};
