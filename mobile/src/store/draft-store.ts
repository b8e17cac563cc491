import type { LocalDatabase } from './local-database';

/** Unsubmitted form values and other small values that survive an app restart. Reads are synchronous. */
export class DraftStore {
  constructor(
    private readonly database: LocalDatabase,
    private readonly jsonByKey: Map<string, string>,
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

  async deleteDraft(key: string): Promise<void> {
    if (this.jsonByKey.delete(key)) await this.database.deleteDraft(key).catch(() => undefined);
  }
}
