import {
  BACKUP_SETTINGS,
  createArchive,
  getDiaryState,
  previewArchive,
  TASK_OPTIONS,
} from '@/__tests__/support/backup/backupHarness';
import { createSmallSeed } from '@/__tests__/support/backup/createSmallSeed';
import { createTestServices } from '@/__tests__/support/createTestServices';

const FILE_METHOD_PATTERN = /^(list|open|import|read|append|close)/;

/** Also intercepts the readers and writers that `target` opens. */
function interceptFileCalls(target, onStep) {
  for (const [name, method] of Object.entries(target)) {
    if (!FILE_METHOD_PATTERN.test(name)) continue;
    target[name] = async (...parameters) => {
      onStep();
      const result = await method(...parameters);
      if (name.startsWith('open')) interceptFileCalls(result, onStep);
      return result;
    };
  }
}

/** Calls `onStep` before each file and SQL call. */
function interceptSteps({ fileStore, engine }, onStep) {
  interceptFileCalls(fileStore, onStep);
  for (const name of ['exec', 'run', 'all']) {
    const method = engine[name].bind(engine);
    engine[name] = (...parameters) => {
      onStep();
      return method(...parameters);
    };
  }
}

async function prepareBackup() {
  const { device, backupService } = await createTestServices({ seed: createSmallSeed() });
  return {
    device,
    runOperation: (options) => backupService.createBackup(BACKUP_SETTINGS, options),
  };
}

async function prepareRestore() {
  const services = await createTestServices({ plots: [{ id: 'local', photos: ['meadow1'] }] });
  const { uri } = await previewArchive(services, await createArchive({ seed: createSmallSeed() }));
  return {
    device: services.device,
    runOperation: (options) => services.backupService.restoreBackup(uri, options),
  };
}

async function runInterrupted(prepareOperation, interruptedStepIndex, interruptStep) {
  const { device, runOperation } = await prepareOperation();
  const initialState = getDiaryState(device);
  const controller = new AbortController();
  let stepCount = 0;
  interceptSteps(device, () => stepCount++ === interruptedStepIndex && interruptStep(controller));

  const [{ status }] = await Promise.allSettled([
    runOperation({ ...TASK_OPTIONS, signal: controller.signal }),
  ]);
  return { status, stepCount, initialState, finalState: getDiaryState(device) };
}

function failStep() {
  throw new Error('injected failure');
}

beforeEach(() => {
  // The archive contains the time at which it was created.
  jest.useFakeTimers({ doNotFake: ['setTimeout'] });
});

it.each([
  ['backup', 'fails', prepareBackup, failStep],
  ['backup', 'is aborted', prepareBackup, (controller) => controller.abort()],
  ['restore', 'fails', prepareRestore, failStep],
  ['restore', 'is aborted', prepareRestore, (controller) => controller.abort()],
])(
  'a %s that %s at any step completes or changes nothing',
  async (_name, _kind, prepareOperation, interruptStep) => {
    const { stepCount, finalState: completedState } = await runInterrupted(prepareOperation, -1);
    expect(stepCount).toBeGreaterThan(30);

    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      const { status, initialState, finalState } = await runInterrupted(
        prepareOperation,
        stepIndex,
        interruptStep,
      );
      const expectedState = status === 'rejected' ? initialState : completedState;
      expect({ stepIndex, ...finalState }).toEqual({ stepIndex, ...expectedState });
    }
  },
);
