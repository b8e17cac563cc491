import { listReferencedFileIds } from '@plant-safety/domain/files/file-schema';
import type { LocalDatabase } from './local-database';

/** Unsubmitted form values and other small values that survive an app restart. Reads are synchronous. */
export class DraftStore {
  constructor(
    private readonly database: LocalDatabase,
    private readonly jsonByKey: Map<string, string>,
    /** Called for each file of a deleted draft that no other draft references. */
    private readonly releaseFile: (fileId: string) => void,
  ) {}

  findDraft<Value>(key: string): Value | undefined {
    const json = this.jsonByKey.get(key);
    return json === undefined ? undefined : JSON.parse(json);
  }

  /** A write failure is ignored: the value stays in memory, and the form's submission reports a full disk. */
  async saveDraft(key: string, value: unknown): Promise<void> {
    const json = JSON.stringify(value);
    this.jsonByKey.set(key, json);
    await this.database.saveDraft(key, json).catch(() => undefined);
  }

  /** Also releases the draft's files, so queue the command that uses them first. */
  async deleteDraft(key: string): Promise<void> {
    const draft = this.findDraft<unknown>(key);
    if (!this.jsonByKey.delete(key)) return;
    await this.database.deleteDraft(key).catch(() => undefined);
    if (typeof draft !== 'object' || draft === null) return;
    const otherDrafts = [...this.jsonByKey.values()];
    for (const fileId of listReferencedFileIds(draft)) {
      if (!otherDrafts.some((json) => json.includes(fileId))) this.releaseFile(fileId);
    }
  }
}
