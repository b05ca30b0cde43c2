import type { FaultRule, LoggedRequest } from './types';

const MAX_LOGGED = 1000;

/** What the stand-in knows of one API key. Tests use a key each, and so never meet each other's faults. */
export class KeyState {
  rules: FaultRule[] = [];
  readonly requests: LoggedRequest[] = [];
  /** Replaces the models that ListModels offers. */
  models?: string[];
  private held: (() => void)[] = [];

  log(entry: LoggedRequest): LoggedRequest {
    if (this.requests.push(entry) > MAX_LOGGED) this.requests.shift();
    return entry;
  }

  /** The rule that spoils this call, counted as used. */
  takeRule(model: string): FaultRule | undefined {
    let taken: FaultRule | undefined;
    for (const rule of this.rules) {
      if (rule.times === 0 || (rule.model ?? model) !== model) continue;
      if (rule.after) rule.after--;
      else taken ??= rule;
    }
    if (taken?.times) taken.times--;
    return taken;
  }

  hold(): Promise<void> {
    return new Promise((resolve) => this.held.push(resolve));
  }

  release(): void {
    for (const resume of this.held.splice(0)) resume();
  }
}
