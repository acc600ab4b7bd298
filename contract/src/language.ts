import * as z from 'zod';

export const Language = z.enum(['en', 'es']);
export type Language = z.infer<typeof Language>;

/** Our language for a tag such as `es-MX`, or for an `Accept-Language` header. */
export function languageFor(tag: string | null | undefined): Language {
  return Language.catch('en').parse(tag?.slice(0, 2).toLowerCase());
}

interface Sections {
  errors?: Record<string, string>;
  /** By kind of record, then by what was done. Each completes a sentence that starts with who did it. */
  audit?: Record<string, Record<string, string>>;
  notifications?: Record<string, Record<string, string>>;
  /** What needs attention, by how many. */
  concerns?: Record<string, string>;
  mail?: Record<string, Record<string, string>>;
  /** Column headings and values of exported files. */
  exports?: Record<string, Record<string, string>>;
}

/** One feature's wording. The type holds both languages to the same keys. */
export function inBothLanguages<Wording extends Sections>(
  en: Wording,
  es: NoInfer<Wording>,
): Record<Language, Wording> {
  return { en, es };
}
