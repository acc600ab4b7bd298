import { Language } from '@bellwether/contract/language';
import { wordings, type ErrorCode, type WordingValues } from '@bellwether/contract/wording';
import { addWordingFormats } from '@bellwether/contract/wording-formats';
import { createInstance } from 'i18next';

const i18n = createInstance();
void i18n.init({ resources: {}, fallbackLng: 'en', interpolation: { escapeValue: false } });
addWordingFormats(i18n);
for (const language of Language.options) {
  for (const wording of wordings) i18n.addResourceBundle(language, 'translation', wording[language], true);
}

/** The contract's wording for a key such as `mail.invite.subject`. */
export function word(language: Language, key: string, values: WordingValues = {}): string {
  return i18n.t(key, { ...values, lng: language });
}

export function isErrorCode(name: string): name is ErrorCode {
  return i18n.exists(`errors.${name}`);
}
