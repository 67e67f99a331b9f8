import type { AppDriver } from '../support/createAppDriver';

/** One state of one screen. The screenshots and the layout tests both visit every scenario. */
export interface Scenario {
  name: string;
  /** The URL parameters of the preview. */
  parameters?: string;
  /** The state is a loading one, so its end is not awaited. */
  isBusy?: boolean;
  /** Reaches the state from the first screen, in any language. */
  reachState?: (app: AppDriver) => Promise<unknown>;
}
