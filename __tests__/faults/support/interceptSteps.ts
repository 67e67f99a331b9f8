import type { ServiceDependencies } from '@/core/dependencies/serviceDependencies';

const SYNCHRONOUS_METHOD_NAMES = ['getUri', 'getFreeSpaceBytes'];

type StepListener = (methodName: string) => void;

/** Also intercepts the connections, readers and writers that the methods of `target` open. */
function interceptMethods(target, onStep: StepListener) {
  const interceptedTarget = { ...target };
  for (const [name, method] of Object.entries(target)) {
    if (typeof method !== 'function' || SYNCHRONOUS_METHOD_NAMES.includes(name)) continue;
    interceptedTarget[name] = async (...parameters) => {
      onStep(name);
      const result = await target[name](...parameters);
      return name.startsWith('open') ? interceptMethods(result, onStep) : result;
    };
  }
  return interceptedTarget;
}

/** Calls `onStep` before each SQL, file, picker and encoder call, which rejects if it throws. */
export function interceptSteps(
  dependencies: ServiceDependencies,
  onStep: StepListener,
): ServiceDependencies {
  const { openSqlConnection, fileStore, photoSource, imageEncoder } = dependencies;
  return {
    ...dependencies,
    ...interceptMethods({ openSqlConnection }, onStep),
    fileStore: interceptMethods(fileStore, onStep),
    photoSource: interceptMethods(photoSource, onStep),
    imageEncoder: interceptMethods(imageEncoder, onStep),
  };
}
