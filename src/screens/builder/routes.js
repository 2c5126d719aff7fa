import FormBuilderScreen from './FormBuilderScreen.js';
import TemplatesScreen from './templates/TemplatesScreen.js';

export default {
  details: { Templates: TemplatesScreen },
  flows: { FormBuilder: FormBuilderScreen },
};
