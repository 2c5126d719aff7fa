import { I18n } from 'i18n-js';
import en from './locales/en/index.js';
import es from './locales/es/index.js';

export const LANGUAGES = { en: 'English', es: 'Español' };

const i18n = new I18n({ en, es }, { enableFallback: true, defaultLocale: 'en' });
const deviceLocale = Intl.DateTimeFormat().resolvedOptions().locale;
let formatLocale = deviceLocale;

// A count is written as the locale writes numbers. Other figures come to `t` ready formatted.
const { interpolate } = i18n;
i18n.interpolate = (self, message, values) =>
  interpolate(
    self,
    message,
    values.count >= 1000 ? { ...values, count: values.count.toLocaleString(formatLocale) } : values,
  );

/** Sets the language of all text: a key of LANGUAGES, or `device`. */
export const setLanguage = (language) => {
  const [deviceLanguage] = deviceLocale.split('-');
  const chosen = language === 'device' ? deviceLanguage : language;
  i18n.locale = chosen in LANGUAGES ? chosen : 'en';
  globalThis.document?.documentElement.setAttribute('lang', i18n.locale);
  formatLocale = chosen === deviceLanguage ? deviceLocale : chosen;
};

/** The locale that numbers and dates follow: the device's, unless another language is chosen. */
export const currentLocale = () => formatLocale;

/** The text for a key. A `count` picks between the key's `one` and `other`. */
export const t = (key, values) => i18n.t(key, values);

/** Words any error for the user. */
export const describeProblem = (error) => {
  const key = `problem_${error?.code}`;
  if (key in en) return t(key, error.details);
  if (/disk is full|SQLITE_FULL|ENOSPC|quota/i.test(error?.message))
    return t('problem_device_full');
  return t('problem_unexpected', { reason: error?.details?.message ?? error?.message ?? '' });
};
