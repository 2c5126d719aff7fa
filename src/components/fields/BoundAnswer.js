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
  text: (input, { keyboard, ...place }) => (
    <TextAnswer input={{ ...input, ...keyboard }} {...place} />
  ),
  number: (input, { field, worked, keyboard }) => (
    <NumberAnswer {...input} {...keyboard} {...{ field, worked }} />
  ),
  date: (input) => <DateField {...input} />,
  dateTime: (input) => <DateField withTime {...input} />,
  singleChoice: (input, { field }) => <ChoiceAnswer {...input} field={field} />,
  multiChoice: (input, { field }) => <ChoiceAnswer multiple {...input} field={field} />,
  yesNo: (input) => <YesNoAnswer {...input} />,
  photo: (input, { form }) => <PhotoField {...input} album={form.album} />,
  location: (input, { look }) => <LocationField {...input} assetId={look.assetId} />,
  asset: (input) => <AssetPicker clearable {...input} />,
  equipment: (input) => <EquipmentAnswer {...input} />,
  person: (input) => <PersonAnswer {...input} />,
  sensor: (input) => <SensorAnswer {...input} />,
  signature: (input) => <SignatureField {...input} />,
};

/** Binds a field that people answer to react-hook-form and the engine, and shows its control. */
const BoundAnswer = ({ frame, ...place }) => {
  const { form, field, prefix } = place;
  const path = prefix + field.key;
  const { field: bound } = useController({ control: form.control, name: nameOf(path) });
  const onChange = (answer) => {
    bound.onChange(answer);
    form.changed(path, answer);
  };
  const input = { ...frame, value: bound.value ?? null, onChange };
  return CONTROLS[field.type](input, place);
};

export default BoundAnswer;
