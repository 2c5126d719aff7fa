import { useController } from 'react-hook-form';
import { t } from '../i18n/i18n.js';
import TextField from './TextField.js';

/** Binds one of the app's inputs (`as`) to react-hook-form. A schema's messages are text keys. */
const Bound = ({ as: Input = TextField, control, name, ...props }) => {
  const { field, fieldState } = useController({ control, name });
  const key = fieldState.error?.message;
  return (
    <Input
      value={field.value}
      onChange={(value) => field.onChange(value)}
      error={key && t(key, { defaultValue: key })}
      {...(Input === TextField && { ref: field.ref })}
      {...props}
    />
  );
};

export default Bound;
