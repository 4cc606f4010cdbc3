/**
 * Ignores every incoming link: a launch opens the first screen, and a running app stays where it
 * is. A development build handles its own launch URL in native code, before the router starts.
 */
export function redirectSystemPath({ initial }: { path: string; initial: boolean }): string | null {
  return initial ? '/' : null;
}
