import { currentLocale } from './i18n.js';
import spanish from './locales/es/starterWording.js';

/** The starters' wording in the user's language, by its English; undefined for English itself. */
const starterWording = () => (currentLocale().startsWith('es') ? spanish : undefined);

export default starterWording;
