// Starts a walk from a button. A blocked start is explained by StartBanners or SetupBanners.
import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type { StartResult, WalkStarter } from '../services/WalkStarter';
import { useAsyncAction } from './useAsyncAction';
import { usePhoneSetup } from './usePhoneSetup';

export function useStartWalk() {
  const { starter } = useServices();
  const { walkBlocker } = usePhoneSetup();
  const { runAction } = useAsyncAction();
  const [result, setResult] = useState<StartResult | null>(null);

  return {
    isBlocked: walkBlocker !== null,
    isAlreadyThere: result === 'already_there',
    clearResult: () => setResult(null),
    startWalk: (start: (starter: WalkStarter) => Promise<StartResult>) =>
      runAction(async () => setResult(await start(starter))),
  };
}
