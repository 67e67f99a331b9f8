/* eslint-disable jest/no-export -- Importing this module defines no test; only calling it does. */
import { runScenario, type Scenario } from './runScenario';

const FAULT_KINDS = {
  error: (stepIndex: number, faultIndex: number) => stepIndex === faultIndex,
  /** No later step has an effect either, which includes every rollback and cleanup. */
  crash: (stepIndex: number, faultIndex: number) => stepIndex >= faultIndex,
};

/** Runs `scenario` once for each kind of fault at each of its steps. */
export async function runWithEachFault(scenario: Scenario) {
  const { status, stepNames } = await runScenario(scenario);
  expect(status).toBe('fulfilled');
  expect(stepNames).not.toEqual([]);

  const results = [];
  for (const [faultKind, isFailingStep] of Object.entries(FAULT_KINDS)) {
    for (const [faultIndex, stepName] of stepNames.entries()) {
      const result = await runScenario(scenario, (index) => isFailingStep(index, faultIndex));
      results.push({ ...result, fault: `${faultKind} at step ${faultIndex}, ${stepName}` });
    }
  }
  return results;
}

function listReferencedPaths({ tables, unfinishedForms }) {
  const formImages = unfinishedForms.flatMap((form) => form.images);
  return [...tables.photos, ...tables.deedScans, ...formImages].map((image) => image.filePath);
}

/** Defines the tests that every writing operation must pass. A failure's diff names the fault. */
export function describeFaults<Input>(operationName: string, scenario: Scenario<Input>) {
  describe(`${operationName}, after a fault at any step and a restart`, () => {
    let results;

    beforeAll(async () => {
      results = await runWithEachFault(scenario);
    });

    it('leaves the new state if it resolved, and the old state if it rejected', async () => {
      const { state: oldState } = await runScenario({ ...scenario, runOperation: async () => {} });
      const { state: newState } = await runScenario(scenario);

      for (const { fault, status, state } of results) {
        const expectedState = status === 'fulfilled' ? newState : oldState;
        expect({ fault, ...state }).toEqual({ fault, ...expectedState });
      }
    });

    it('leaves exactly the files that a row or an unfinished form references', () => {
      for (const { fault, state } of results) {
        expect({ fault, filePaths: Object.keys(state.fileHashes).sort() }).toEqual({
          fault,
          filePaths: listReferencedPaths(state).sort(),
        });
      }
    });
  });
}
