import type { Translate } from '@plant-safety/locales/translator';

/** 0 gives "A". */
export function getOptionLetter(optionIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + optionIndex);
}

/** Null for a course that earns no class hours. */
export function formatClassHours(classHours: number, t: Translate): string | null {
  return classHours > 0 ? t('training.classHourCount', { count: classHours }) : null;
}
