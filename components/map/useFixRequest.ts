import { useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { LocationFix } from '@/core/dependencies/locationService';

export type FixRequestStatus = 'idle' | 'pending' | 'succeeded' | 'failed';

interface FixRequest {
  status: FixRequestStatus;
  requestFix: () => void;
  /** Ignores the result of a pending request, and clears that of a finished one. */
  resetRequest: () => void;
}

/** A request for the user's position that a button starts. */
export function useFixRequest(onFix: (fix: LocationFix) => void): FixRequest {
  const { positionService } = useServices();
  const [status, setStatus] = useState<FixRequestStatus>('idle');
  const requestIdRef = useRef(0);

  async function runRequest(): Promise<void> {
    const requestId = ++requestIdRef.current;
    setStatus('pending');
    const fix = await positionService.requestFix().catch(() => null);
    if (requestId !== requestIdRef.current) return;
    setStatus(fix ? 'succeeded' : 'failed');
    if (fix) onFix(fix);
  }

  function resetRequest(): void {
    requestIdRef.current++;
    setStatus('idle');
  }

  return { status, requestFix: () => void runRequest(), resetRequest };
}
