// React Native's Modal under the rules of iOS, where a screen presents one thing at a time and a
// dismissal ends only on a later turn. Breaking one freezes a real phone, and here fails the test.
import { createContext, useContext, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Platform, View } from 'react-native';

const nextTurn = () =>
  new Promise((resolve) => {
    setTimeout(resolve);
  });

const root = { presented: null };
const Presenter = createContext(root);
const faults = [];

const present = (presenter, modal) => {
  if (presenter.presented) faults.push(`${modal.name} opened over ${presenter.presented.name}`);
  presenter.presented = modal;
  return async () => {
    if (modal.presented) faults.push(`${modal.name} closed under ${modal.presented.name}`);
    modal.closing = true;
    await nextTurn();
    modal.closing = false;
    if (presenter.presented === modal) presenter.presented = null;
  };
};

/** Shows one of the system's pickers over whatever is topmost, as its library does. */
export const presentPicker = async (name) => {
  let top = root;
  while (top.presented && !top.presented.closing) top = top.presented;
  const dismiss = present(top, { name });
  await nextTurn();
  await dismiss();
};

beforeEach(() => {
  faults.length = 0;
});
afterEach(() => expect(faults).toEqual([]));

const Modal = ({ visible = true, onDismiss, children, ...props }) => {
  const presenter = useContext(Presenter);
  const [modal] = useState({ name: props['aria-label'] });
  const dismissed = useEffectEvent(() => onDismiss?.());
  useLayoutEffect(() => {
    if (!visible || Platform.OS !== 'ios') return undefined;
    const dismiss = present(presenter, modal);
    return () => {
      dismiss().then(dismissed);
    };
  }, [visible, presenter, modal]);
  return (
    visible && (
      <Presenter value={modal}>
        <View {...props}>{children}</View>
      </Presenter>
    )
  );
};

export default Modal;
