/** Runs `cleanup` and ignores its failure, which must not hide the result of the operation. */
export function runCleanup(cleanup: () => void): void {
  try {
    cleanup();
  } catch {
    // A later launch deletes any temporary file that remains.
  }
}
