import TextField from '../TextField.js';

const TextAnswer = ({ form, field, siblings, prefix, worked, ...input }) => (
  <TextField {...input} multiline={field.multiline} />
);

export default TextAnswer;
