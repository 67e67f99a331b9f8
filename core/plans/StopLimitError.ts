import { MAX_STOP_COUNT } from './plan';

export class StopLimitError extends Error {
  override readonly name = 'StopLimitError';

  constructor(stopCount: number) {
    super(`stopCount must be <= ${MAX_STOP_COUNT}, got ${stopCount}`);
  }
}
