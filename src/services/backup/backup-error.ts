/** `userMessage` names the cause in the user's words. */
export class InvalidBackupError extends Error {
  readonly userMessage: string;

  constructor(userMessage: string) {
    super(`Backup validation failed: ${userMessage}`);
    this.userMessage = userMessage;
  }
}
