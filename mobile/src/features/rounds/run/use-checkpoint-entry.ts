import { ValidationError } from '@plant-safety/domain/errors/domain-errors';
import { parseDecimal } from '@plant-safety/domain/numbers/decimal-text';
import { getDeviation, isAbnormal } from '@plant-safety/domain/rounds/reading-limits';
import type { Result } from '@plant-safety/domain/rounds/round-schema';
import { getLatestResults } from '@plant-safety/domain/rounds/round-status';
import type { Checkpoint } from '@plant-safety/domain/routes/route-schema';
import { useEffect, useState } from 'react';
import { useSession } from '../../../session/use-session';
import { playHaptic } from '../../../ui/haptics';
import { useEntryStore, type EntryStore } from './entry-store';
import type { ResultEntry, RoundRun } from './use-round-run';

interface CheckpointEntry {
  entryStore: EntryStore;
  savedResult: Result | undefined;
  showsAbnormal: boolean;
  /** True from saving an abnormal value until `resumeEditing`. The step then stays, without its input controls. */
  isReviewing: boolean;
  resumeEditing(): void;
  /** Saves the value or reason with the current photos, unless that repeats the saved result. */
  saveEntry(entry: ResultEntry): Promise<void>;
  /** Saves the typed reading and new photos. An empty checkpoint stays empty. */
  saveChanges(): Promise<void>;
  saveAndContinue(): Promise<void>;
}

/** The first digits of a normal reading are below its minimum, so a low reading is flagged after a pause. */
const LOW_READING_DELAY_MS = 900;

function getTextDeviation(text: string, checkpoint: Checkpoint): number {
  const reading = parseDecimal(text);
  return reading === null ? 0 : getDeviation(reading, checkpoint);
}

function useAbnormalReadingFlag(entryStore: EntryStore, checkpoint: Checkpoint): boolean {
  const [isFlagged, setIsFlagged] = useState(() => getTextDeviation(entryStore.getState().text, checkpoint) !== 0);
  useEffect(() => {
    // A revision can change the limits while a reading is on screen.
    const updateFlag = (): void => setIsFlagged(getTextDeviation(entryStore.getState().text, checkpoint) !== 0);
    let timer = setTimeout(updateFlag, LOW_READING_DELAY_MS);
    const unsubscribe = entryStore.subscribe(({ text }, previousEntry) => {
      if (text === previousEntry.text) return;
      const deviation = getTextDeviation(text, checkpoint);
      clearTimeout(timer);
      setIsFlagged(deviation > 0);
      if (deviation < 0) timer = setTimeout(updateFlag, LOW_READING_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [entryStore, checkpoint]);
  return isFlagged;
}

export function useCheckpointEntry(run: RoundRun, checkpoint: Checkpoint): CheckpointEntry {
  const { drafts } = useSession();
  const draftKey = `result:${run.round.id}:${checkpoint.id}`;
  const savedResult = getLatestResults(run.round).get(checkpoint.id);
  const entryStore = useEntryStore(draftKey, savedResult);
  const isReadingFlagged = useAbnormalReadingFlag(entryStore, checkpoint);
  const [isReviewing, setIsReviewing] = useState(false);
  const showsAbnormal = isReviewing || isReadingFlagged || savedResult?.value === false;

  useEffect(() => {
    if (showsAbnormal) playHaptic('warning');
  }, [showsAbnormal]);

  async function saveEntry({ value = null, skipReason }: ResultEntry): Promise<void> {
    const { photoUrls } = entryStore.getState();
    const isRepeated =
      savedResult?.value === value &&
      savedResult.skipReason === (skipReason ?? null) &&
      savedResult.photoUrls.join() === photoUrls.join();
    if (!isRepeated) await run.saveResult(checkpoint, { value, skipReason, photoUrls });
    void drafts.deleteDraft(draftKey);
    setIsReviewing(isAbnormal(value, checkpoint));
  }

  async function saveChanges(): Promise<void> {
    const { text } = entryStore.getState();
    const reading = parseDecimal(text);
    if (reading !== null) return saveEntry({ value: reading });
    if (text !== '') throw new ValidationError('invalid_reading', `text "${text}" is not a number`);
    if (savedResult) await saveEntry({ value: savedResult.value, skipReason: savedResult.skipReason ?? undefined });
  }

  async function saveAndContinue(): Promise<void> {
    await saveChanges();
    const startsReview = !isReviewing && getTextDeviation(entryStore.getState().text, checkpoint) !== 0;
    if (!startsReview) run.showNext();
  }

  const resumeEditing = (): void => setIsReviewing(false);
  return {
    entryStore,
    savedResult,
    showsAbnormal,
    isReviewing,
    resumeEditing,
    saveEntry,
    saveChanges,
    saveAndContinue,
  };
}
