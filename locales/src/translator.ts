import { LANGUAGES, type Language } from '@plant-safety/domain/users/user-schema';
import { createInstance } from 'i18next';
import { errorMessages, messages } from './message-catalog';
import type { MessagePath, MessageTree } from './message-types';

export type MessageKey = MessagePath<typeof messages>;
export type MessageParameters = Record<string, string | number | null>;
export type Translate = (key: MessageKey, parameters?: MessageParameters) => string;

function selectLanguage(tree: MessageTree, language: Language): object {
  const entries = Object.entries(tree).map(([key, node]) => [
    key,
    Array.isArray(node) ? node[LANGUAGES.indexOf(language)] : selectLanguage(node, language),
  ]);
  return Object.fromEntries(entries);
}

function createTranslator(language: Language): Translate {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: selectLanguage(messages, language) } },
    initAsync: false,
    // The output is plain text, never HTML.
    interpolation: { escapeValue: false },
  });
  return (key, parameters) => i18n.t(key, { ...parameters });
}

const translators: Record<Language, Translate> = { en: createTranslator('en'), 'zh-CN': createTranslator('zh-CN') };

export function getTranslator(language: Language): Translate {
  return translators[language];
}

/** An unknown `code` comes from a newer server and gets the generic message. */
export function translateErrorCode(code: string, language: Language): string {
  return errorMessages[code]?.[LANGUAGES.indexOf(language)] ?? translators[language]('common.unexpectedError');
}
