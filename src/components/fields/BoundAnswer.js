import { useController } from 'react-hook-form';
import AssetPicker from '../AssetPicker.js';
import DateField from '../DateField.js';
import ChoiceAnswer from './ChoiceAnswer.js';
import EquipmentAnswer from './EquipmentAnswer.js';
import LocationField from './LocationField.js';
import { nameOf } from './names.js';
import NumberAnswer from './NumberAnswer.js';
import PersonAnswer from './PersonAnswer.js';
import PhotoField from './PhotoField.js';
import SensorAnswer from './SensorAnswer.js';
import SignatureField from './SignatureField.js';
import TextAnswer from './TextAnswer.js';
import YesNoAnswer from './YesNoAnswer.js';

// Each type's control, given what every input takes and the field's place in its form.
const CONTROLS = {
  text: (input, place) => <TextAnswer input={input} {...place} />,
  number: (input, { field, worked }) => <NumberAnswer {...input} {...{ field, worked }} />,
  date: (input) => <DateField {...input} />,
  dateTime: (input) => <DateField withTime {...input} />,
  singleChoice: (input, { field }) => <ChoiceAnswer {...input} field={field} />,
  multiChoice: (input, { field }) => <ChoiceAnswer multiple {...input} field={field} />,
  yesNo: (input) => <YesNoAnswer {...input} />,
  photo: (input, { form }) => <PhotoField {...input} album={form.album} />,
  location: (input) => <LocationField {...input} />,
  asset: (input) => <AssetPicker clearable {...input} />,
  equipment: (input) => <EquipmentAnswer {...input} />,
  person: (input) => <PersonAnswer {...input} />,
  sensor: (input) => <SensorAnswer {...input} />,
  signature: (input) => <SignatureField {...input} />,
};

/** Binds a field that people answer to react-hook-form and the engine, and shows its control. */
const BoundAnswer = ({ form, field, siblings, prefix, frame, worked }) => {
  const path = prefix + field.key;
  const { field: bound } = useController({ control: form.control, name: nameOf(path) });
  const onChange = (answer) => {
    bound.onChange(answer);
    form.changed(path, answer);
  };
  const input = { ...frame, value: bound.value ?? null, onChange };
  return CONTROLS[field.type](input, { form, field, siblings, prefix, worked });
};

export default BoundAnswer;
