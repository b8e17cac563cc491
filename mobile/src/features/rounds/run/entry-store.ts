import { formatDecimal } from '@plant-safety/domain/numbers/decimal-text';
import type { Result } from '@plant-safety/domain/rounds/round-schema';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { useSession } from '../../../session/use-session';

/** What the inspector has entered at a checkpoint. */
interface Entry {
  text: string;
  photoUrls: string[];
}

/** A store instead of state, so that a key press renders only the components that show the text. */
export type EntryStore = StoreApi<Entry>;

export const BACKSPACE_KEY = 'backspace';
const MAX_TEXT_LENGTH = 10;

export function applyKey(text: string, key: string): string {
  if (key === BACKSPACE_KEY) return text.slice(0, -1);
  if (key === '-') return text.startsWith('-') ? text.slice(1) : `-${text}`;
  if (text.length >= MAX_TEXT_LENGTH || (key === '.' && text.includes('.'))) return text;
  if (key === '.') return /\d/.test(text) ? `${text}.` : `${text}0.`;
  return text.replace(/^(-?)0$/, '$1') + key;
}

/** Starts from the draft under `draftKey`, else from the saved result. */
export function useEntryStore(draftKey: string, savedResult: Result | undefined): EntryStore {
  const { drafts } = useSession();
  const [store] = useState(() => {
    const text = typeof savedResult?.value === 'number' ? formatDecimal(savedResult.value) : '';
    return createStore<Entry>(
      () => drafts.findDraft<Entry>(draftKey) ?? { text, photoUrls: savedResult?.photoUrls ?? [] },
    );
  });
  useEffect(() => store.subscribe((entry) => void drafts.saveDraft(draftKey, entry)), [store, drafts, draftKey]);
  return store;
}
