// Isolates a secondary operation, so that its failure cannot stop a check-in or a call.

/** Starts `operation` at once, and discards what it throws or rejects with. */
export function runBestEffort(operation: () => unknown): void {
  const runOperation = async () => operation();
  runOperation().catch(() => undefined);
}
