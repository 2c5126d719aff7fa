import { startTransition, useOptimistic } from 'react';
import TextField from '../../components/TextField.js';

/** Text in a template. Each letter shows at once, and the rest of the builder follows when it can. */
const TextSetting = ({ value, onChange, ...props }) => {
  const [shown, show] = useOptimistic(value);
  const type = (text) =>
    startTransition(() => {
      show(text);
      onChange(text);
    });
  return <TextField {...props} value={shown} onChange={type} />;
};

export default TextSetting;
