/** A rejection handler for a failure that is reported elsewhere, or that a later attempt repairs. */
export function ignoreError(): void {}
