/** Delays or fails SQL statements, to bring up a screen's loading and error states. */
export class StatementFaults {
  failingSqlPattern: RegExp | null = null;

  private suspension: PromiseWithResolvers<void> | null = null;

  suspendStatements(): void {
    this.suspension = Promise.withResolvers();
  }

  resumeStatements(): void {
    this.suspension?.resolve();
  }

  async checkStatement(sql: string): Promise<void> {
    await this.suspension?.promise;
    if (this.failingSqlPattern?.test(sql)) {
      throw new Error('SQLITE_IOERR: disk I/O error');
    }
  }
}
