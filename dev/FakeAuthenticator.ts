import type { Authenticator, PromptResult } from '@/services/Authenticator';

export class FakeAuthenticator implements Authenticator {
  /** The next prompt stays open until `answerPrompt` or another prompt. */
  defersNextPrompt = false;
  isPasscodeSet = true;
  promptCount = 0;
  result: PromptResult = 'success';
  private resolveOpenPrompt: ((result: PromptResult) => void) | null = null;

  get isPromptOpen(): boolean {
    return this.resolveOpenPrompt !== null;
  }

  authenticate = (): Promise<PromptResult> => {
    this.answerPrompt('cancelled');
    this.promptCount += 1;
    if (!this.defersNextPrompt) {
      return Promise.resolve(this.result);
    }
    this.defersNextPrompt = false;
    return new Promise((resolve) => {
      this.resolveOpenPrompt = resolve;
    });
  };

  hasPasscode = (): Promise<boolean> => Promise.resolve(this.isPasscodeSet);

  answerPrompt(result: PromptResult): void {
    this.resolveOpenPrompt?.(result);
    this.resolveOpenPrompt = null;
  }
}
