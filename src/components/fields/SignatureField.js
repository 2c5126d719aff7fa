import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n/i18n.js';
import PickerField from '../PickerField.js';
import Signature from './Signature.js';
import SignatureSheet from './SignatureSheet.js';

const SignatureField = ({ value, onChange, ...frame }) => {
  const [open, setOpen] = useState(false);
  const accept = (signature) => {
    setOpen(false);
    onChange(signature);
  };
  return (
    <View>
      <PickerField
        {...frame}
        icon='draw'
        placeholder={t('signature_tap')}
        text={value && t('signature_signed')}
        onPress={() => setOpen(true)}
        onClear={() => onChange(null)}
      />
      {value && <Signature label={frame.label} value={value} />}
      {open && (
        <SignatureSheet title={frame.label} onSigned={accept} onClose={() => setOpen(false)} />
      )}
    </View>
  );
};

export default SignatureField;
