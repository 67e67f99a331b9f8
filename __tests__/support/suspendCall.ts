/** Delays the call at `callIndex` of an asynchronous method, until the returned function is called. */
export function suspendCall(target, methodName: string, callIndex: number) {
  const method = target[methodName];
  let callCount = 0;
  let resumeCall = () => {};
  target[methodName] = async (...parameters) => {
    if (callCount++ === callIndex) await new Promise<void>((resolve) => (resumeCall = resolve));
    return method(...parameters);
  };
  return () => resumeCall();
}
