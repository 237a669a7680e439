import { createInstance } from 'i18next';

import type { Language } from '@/domain/locale/locale';
import { memoize } from '@/domain/memoize';

import { DE_MESSAGES } from './de';
import { EN_MESSAGES } from './en';

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

type KeyPaths<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string
    ? WithoutPluralSuffix<Key>
    : `${Key}.${KeyPaths<Messages[Key]>}`;
}[keyof Messages & string];

/** `<file name>.<key path>` of an English message, for example `common.retry`. */
export type MessageKey = KeyPaths<typeof EN_MESSAGES>;

/** `values` fills `{{name}}` placeholders; `values.count` also selects the plural form. */
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

export function createTranslate(language: Language): Translate {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: language === 'de' ? DE_MESSAGES : EN_MESSAGES } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would be displayed literally.
    interpolation: { escapeValue: false },
  });
  const translateConstant = memoize((key: MessageKey) => i18n.t(key));
  return (key, values) =>
    values
      ? i18n.t(key, { count: values.count as number, replace: values })
      : translateConstant(key);
}
