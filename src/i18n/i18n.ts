// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import {createInstance, type ResourceLanguage} from 'i18next';
import {initReactI18next} from 'react-i18next';
import type {Locale} from '@/services/api/generated/api';
import {getDeviceLocale} from './getDeviceLocale';
import {messages} from './messages';

type Messages = typeof messages;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: {[Namespace in keyof Messages]: Messages[Namespace]['pt']};
  }
}

function getNamespaces(locale: Locale): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(messages).map(([namespace, translations]) => [
      namespace,
      translations[locale],
    ]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getDeviceLocale(),
  fallbackLng: 'pt',
  defaultNS: 'common',
  resources: {
    pt: getNamespaces('pt'),
    en: getNamespaces('en'),
    es: getNamespaces('es'),
  },
  // React Native renders strings as text, never as markup.
  interpolation: {escapeValue: false},
});
