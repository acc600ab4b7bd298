import type { Problem } from '@bellwether/contract/errors';
import { Language, languageFor } from '@bellwether/contract/language';
import type { PushPayload } from '@bellwether/contract/notifications/schemas';
import { wordings, type WordingValues } from '@bellwether/contract/wording';
import { addWordingFormats } from '@bellwether/contract/wording-formats';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';
import { initReactI18next } from 'react-i18next';
import * as en from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en; contract: Record<string, string> };
  }
}

const [deviceLocale] = getLocales();

export const deviceLanguage = languageFor(deviceLocale.languageCode);

/** Words follow the chosen language, while dates and numbers keep the device's region. */
export function localeFor(language: string): string {
  return deviceLocale.regionCode ? `${language}-${deviceLocale.regionCode}` : language;
}

export const i18n = createInstance();

// English is built in, and stands in if a browser can't fetch the Spanish.
const spanish = resourcesToBackend(async (): Promise<typeof en> => ({ ...(await import('./locales/es')) }));

export const wordsLoaded = i18n
  .use(spanish)
  .use(initReactI18next)
  .init({
    lng: deviceLanguage,
    fallbackLng: 'en',
    resources: { en: { translation: { ...en } } },
    partialBundledLanguages: true,
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });
addWordingFormats(i18n);
for (const language of Language.options) {
  for (const wording of wordings) i18n.addResourceBundle(language, 'contract', wording[language], true);
}

/** The wording that the app shares with the server, for a key such as `audit.goal.created`. */
export function sharedWording(key: string, values?: WordingValues): string {
  return i18n.t(key, { ...values, ns: 'contract' });
}

export function describePush({ type, values }: PushPayload): { title: string; body: string } {
  return {
    title: sharedWording(`notifications.${type}.title`, values),
    body: sharedWording(`notifications.${type}.body`, values),
  };
}

export function describeProblem({ code, values }: Problem): string {
  // A newer server may refuse for a reason that this version has no words for.
  return sharedWording(
    i18n.exists(`errors.${code}`, { ns: 'contract' }) ? `errors.${code}` : 'errors.unexpected',
    values,
  );
}
