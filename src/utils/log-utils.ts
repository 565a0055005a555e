/** Logs in debug builds only, because an error message can contain a name. */
export function logError(error: unknown): void {
  if (__DEV__) {
    console.warn(error);
  }
}
