import { getDiaryState } from '@/__tests__/support/backup/backupHarness';
import { createSmallSeed } from '@/__tests__/support/backup/createSmallSeed';
import { createTestDevice, type TestDevice } from '@/__tests__/support/createTestDevice';
import type { ServiceDependencies } from '@/core/dependencies/serviceDependencies';
import type { Seed } from '@/dev/seeds/seed';
import { createServices, type Services } from '@/services/createServices';
import { launchDiary } from '@/services/launchDiary';

import { interceptSteps } from './interceptSteps';

const LAUNCH_TIME = new Date('2027-01-06T05:00:00Z');
const RESTART_TIME = new Date('2027-01-06T06:00:00Z');

/** The services run on `dependencies`, whose calls can fail. Calls on `device` cannot. */
type ScenarioContext = Services & { device: TestDevice; dependencies: ServiceDependencies };

export interface Scenario<Input = unknown> {
  /** The default is `createSmallSeed()`. */
  seed?: Seed;
  /** Runs without faults, and returns the input of `runOperation`. */
  prepareInput?: (context: ScenarioContext) => Promise<Input>;
  runOperation: (context: ScenarioContext, input: Input) => Promise<unknown>;
}

/** Launches the app again, runs its launch tasks, and returns everything that is stored. */
async function restartDiary(device: TestDevice) {
  const { fileStore } = device;
  jest.setSystemTime(RESTART_TIME);
  // On a phone the picker and the encoder write to the cache directory, which the system clears.
  await fileStore.deleteFiles((await fileStore.listFiles('picker')).map((file) => file.filePath));

  const { services, unfinishedForms } = await launchDiary(device);
  await fileStore.deleteTemporaryFiles();
  await services.diskService.deleteOrphanFiles();
  return { ...getDiaryState(device), unfinishedForms };
}

/** Runs `scenario` on a new device, fails the steps that `isFailingStep` selects, and restarts. */
export async function runScenario(
  { seed = createSmallSeed(), prepareInput, runOperation }: Scenario,
  isFailingStep: (stepIndex: number) => boolean = () => false,
) {
  // A fixed clock makes the rows of separate runs comparable.
  jest.useFakeTimers({ now: LAUNCH_TIME, doNotFake: ['setTimeout'] });
  const device = await createTestDevice({ seed });
  const stepNames: string[] = [];
  let isOperationRunning = false;
  const dependencies = interceptSteps(device, (methodName) => {
    if (!isOperationRunning) return;
    stepNames.push(methodName);
    if (isFailingStep(stepNames.length - 1)) throw new Error(`injected failure in ${methodName}`);
  });
  const context = { ...(await createServices(dependencies)), device, dependencies };
  const input = await prepareInput?.(context);

  isOperationRunning = true;
  const [{ status }] = await Promise.allSettled([runOperation(context, input)]);

  const state = await restartDiary(device);
  device.engine.close();
  return { status, stepNames, state };
}
