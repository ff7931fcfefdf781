import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { common } from './english/common';
import { findings } from './english/findings';
import { inspections } from './english/inspections';
import { messages } from './english/messages';
import { sending } from './english/sending';
import { settings } from './english/settings';

const english = { ...common, ...messages, ...inspections, ...findings, ...sending, ...settings };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React shows strings as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});

/** For code outside components, which use `useTranslation`. */
export const t = i18n.t;
