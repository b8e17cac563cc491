import { DomainError, ValidationError } from '@plant-safety/domain/errors/domain-errors';
import { EXPORT_CONTENT_TYPES } from '@plant-safety/domain/exports/export-schema';
import { assertImportByteCount } from '@plant-safety/domain/imports/import-limits';
import type { ImportKind, ImportResult } from '@plant-safety/domain/imports/import-schema';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/services-context';
import { useSession } from '../../session/use-session';
import { useErrorText } from '../../ui/use-error-text';

export const ENCODINGS = ['utf-8', 'gb18030', 'big5', 'windows-1252', 'utf-16le'] as const;

// Android's file providers report CSV under several types. XLS is listed so that its user learns how to convert it.
const PICKER_CONTENT_TYPES = [
  EXPORT_CONTENT_TYPES.xlsx,
  EXPORT_CONTENT_TYPES.csv,
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export interface ImportFile {
  /** The name of the app's copy. */
  id: string;
  name: string;
  byteCount: number;
  encoding: (typeof ENCODINGS)[number];
}

export interface ImportFailure {
  text: string;
  /** The code of a 4xx error. Null when the outcome of the request is unknown. */
  clientErrorCode: string | null;
}

export type ImportState = { file: ImportFile } & (
  | { step: 'checking' | 'saving' }
  | { step: 'checked' | 'saved'; result: ImportResult }
  | { step: 'checkFailed' | 'saveFailed'; failure: ImportFailure }
);

export interface ImportFlow {
  /** Null until a file is picked. */
  state: ImportState | null;
  pickFile(): Promise<void>;
  checkFile(file: ImportFile): Promise<void>;
  saveFile(file: ImportFile): Promise<void>;
  clearFile(): void;
}

export function useImportFlow(kind: ImportKind): ImportFlow {
  const { api, engine } = useSession();
  const { files, generateId } = useServices();
  const getErrorText = useErrorText();
  const [state, setState] = useState<ImportState | null>(null);
  const fileId = state?.file.id;

  useEffect(() => {
    if (fileId) return () => files.deleteFile(fileId);
  }, [files, fileId]);

  function sendFile({ id, byteCount, encoding }: ImportFile, dryRun: boolean): Promise<ImportResult> {
    assertImportByteCount(byteCount);
    const file = files.findContent(id);
    if (!file) throw new ValidationError('storage_failed', `file ${id} does not exist`);
    // With the file's id as the key, a retry after a lost response returns the result of the first request.
    const idempotencyKey = dryRun ? undefined : id;
    const query = { dryRun, encoding };
    return api.requestJson({ method: 'POST', path: `/imports/${kind}`, query, file, idempotencyKey });
  }

  function describeFailure(error: unknown): ImportFailure {
    const isClientError = error instanceof DomainError && error.status >= 400 && error.status < 500;
    return { text: getErrorText(error), clientErrorCode: isClientError ? error.code : null };
  }

  /** Ignores the response for a file that the user has since removed. */
  function completeStep(nextState: ImportState): void {
    setState((currentState) => (currentState?.file === nextState.file ? nextState : currentState));
  }

  async function checkFile(file: ImportFile): Promise<void> {
    setState({ step: 'checking', file });
    try {
      completeStep({ step: 'checked', file, result: await sendFile(file, true) });
    } catch (error) {
      completeStep({ step: 'checkFailed', file, failure: describeFailure(error) });
    }
  }

  async function saveFile(file: ImportFile): Promise<void> {
    setState({ step: 'saving', file });
    try {
      const result = await sendFile(file, false);
      void engine.synchronize();
      // A record that changed after the preview can make a row invalid.
      completeStep({ step: result.errorCount === 0 ? 'saved' : 'checked', file, result });
    } catch (error) {
      completeStep({ step: 'saveFailed', file, failure: describeFailure(error) });
    }
  }

  async function pickFile(): Promise<void> {
    const id = generateId();
    const pickedDocument = await files.pickDocument(PICKER_CONTENT_TYPES, id);
    if (pickedDocument) void checkFile({ ...pickedDocument, id, encoding: 'utf-8' });
  }

  return { state, pickFile, checkFile, saveFile, clearFile: () => setState(null) };
}
