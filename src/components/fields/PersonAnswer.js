import { useMembers } from '../../hooks/useMembers.js';
import SelectField from '../SelectField.js';

/** Picks an active member, or with `everyone` any member. */
const PersonAnswer = ({ value, everyone, ...input }) => {
  const options = useMembers()
    .filter(({ id, active }) => everyone || active || id === value)
    .map(({ id, displayName }) => ({ value: id, label: displayName }));
  return <SelectField clearable {...input} {...{ value, options }} />;
};

export default PersonAnswer;
