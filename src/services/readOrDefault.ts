// Isolates a synchronous query of a port, so that its failure cannot stop a check-in or a call.

/** Returns the result of `readValue`, or `defaultValue` if it throws. */
export function readOrDefault<T>(readValue: () => T, defaultValue: T): T {
  try {
    return readValue();
  } catch {
    return defaultValue;
  }
}
