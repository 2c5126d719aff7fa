import { createRoot } from 'react-dom/client';

/** Asks in a modal `dialog`, styled in web/page.css. Resolves to true for `action`. */
const askQuestion = ({ title, message, action, cancel }) =>
  new Promise((resolve) => {
    const host = document.body.appendChild(document.createElement('div'));
    const root = createRoot(host);
    const answer = (yes) => () => {
      root.unmount();
      host.remove();
      resolve(yes);
    };
    root.render(
      <dialog
        role='alertdialog'
        aria-label={title}
        ref={(node) => node?.showModal()}
        onClose={answer(false)}
      >
        <h2>{title}</h2>
        {message && <p>{message}</p>}
        <footer>
          <button type='button' onClick={answer(false)}>
            {cancel}
          </button>
          <button type='button' onClick={answer(true)}>
            {action}
          </button>
        </footer>
      </dialog>,
    );
  });

export default askQuestion;
