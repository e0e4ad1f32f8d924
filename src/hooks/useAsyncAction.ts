// Runs a button's asynchronous work once at a time, and remembers whether it failed.
import { useRef, useState } from 'react';

export function useAsyncAction() {
  const isRunningRef = useRef(false);
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus('running');
    try {
      await action();
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
    isRunningRef.current = false;
  }

  return {
    runAction,
    isRunning: status === 'running',
    hasFailed: status === 'failed',
    clearFailure: () => setStatus('idle'),
  };
}
