import ProductSuggestions from '../ProductSuggestions.js';
import TextField from '../TextField.js';

/** Text. A product, crop or variety offers those used before, and fills in their details. */
const TextAnswer = ({ input, form, field, siblings, prefix }) => (
  <>
    <TextField {...input} multiline={field.multiline} />
    {field.meaning && (
      <ProductSuggestions
        {...{ field, siblings }}
        typed={input.value ?? ''}
        onPick={(patch) =>
          Object.entries(patch).forEach(([key, answer]) => form.enter(prefix + key, answer))
        }
      />
    )}
  </>
);

export default TextAnswer;
