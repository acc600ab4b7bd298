import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const LOCALES = 'src/i18n/locales';
const files = readdirSync(LOCALES, { recursive: true, encoding: 'utf8' }).filter((file) =>
  file.endsWith('.json'),
);
const leavesOf = (node: object | string): string[] =>
  typeof node === 'string' ? [node] : Object.values(node).flatMap(leavesOf);

const phrases = new Set(
  files.flatMap((file) => leavesOf(JSON.parse(readFileSync(join(LOCALES, file), 'utf8')))),
);

/** Whether these are the app's own words, rather than a record's. */
export const isPhrase = (text: string) => phrases.has(text);

/** A key, a placeholder or a missing value, where words should be. File names and hosts aren't keys. */
export const UNTRANSLATED =
  /(?<![\w@/.-])[a-z_]+(\.[a-z_]+)+(?<!\.(csv|xlsx|json|pdf|png|jpg|txt|com|example))(?![\w@/.-])|\{\{|\b(undefined|null|NaN|Invalid Date)\b|\[object/;
