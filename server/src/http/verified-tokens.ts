const MAX_TOKEN_COUNT = 50_000;

/**
 * The Authorization headers whose token this process has issued or accepted. They select a rate limit counter and
 * grant no access: the database authenticates every request.
 */
export class VerifiedTokens {
  private readonly userIdsByHeader = new Map<string, string>();

  /** `header` has the format `Bearer <userId>.<secret>`. */
  add(header: string): void {
    this.userIdsByHeader.set(header, header.slice('Bearer '.length, header.indexOf('.')));
    if (this.userIdsByHeader.size <= MAX_TOKEN_COUNT) return;
    const [oldestHeader = ''] = this.userIdsByHeader.keys();
    this.delete(oldestHeader);
  }

  delete(header: string): void {
    this.userIdsByHeader.delete(header);
  }

  findUserId(header = ''): string | undefined {
    return this.userIdsByHeader.get(header);
  }
}
