import { interceptSteps } from '@/__tests__/faults/support/interceptSteps';
import {
  BACKUP_SETTINGS,
  createArchive,
  getDiaryState,
  previewArchive,
  TASK_OPTIONS,
} from '@/__tests__/support/backup/backupHarness';
import { createSmallSeed } from '@/__tests__/support/backup/createSmallSeed';
import { createTestDevice } from '@/__tests__/support/createTestDevice';
import { createTestServices } from '@/__tests__/support/createTestServices';
import { createServices } from '@/services/createServices';

async function prepareBackup() {
  return {
    device: await createTestDevice({ seed: createSmallSeed() }),
    runOperation: (backupService, options) => backupService.createBackup(BACKUP_SETTINGS, options),
  };
}

async function prepareRestore() {
  const services = await createTestServices({ plots: [{ id: 'local', photos: ['meadow1'] }] });
  const { uri } = await previewArchive(services, await createArchive({ seed: createSmallSeed() }));
  return {
    device: services.device,
    runOperation: (backupService, options) => backupService.restoreBackup(uri, options),
  };
}

async function runInterrupted(prepareOperation, interruptedStepIndex, interruptStep) {
  const { device, runOperation } = await prepareOperation();
  const onStep = jest.fn();
  const { backupService } = await createServices(interceptSteps(device, onStep));
  const initialState = getDiaryState(device);
  const controller = new AbortController();
  let stepCount = 0;
  onStep.mockImplementation(() => {
    if (stepCount++ === interruptedStepIndex) interruptStep(controller);
  });

  const [{ status }] = await Promise.allSettled([
    runOperation(backupService, { ...TASK_OPTIONS, signal: controller.signal }),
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
