// The bottom of the stack: Home, the walk or its summary. No navigation can remove a running walk.
import { useEffect } from 'react';
import { getWalkPhase } from '../domain/walkState';
import { useWalk } from '../hooks/useWalk';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ActiveWalkScreen } from '../screens/walk/ActiveWalkScreen';
import { WalkSummaryScreen } from '../screens/walk/WalkSummaryScreen';
import type { ScreenProps } from './types';

export function MainScreen({ navigation }: ScreenProps<'Main'>) {
  const phase = useWalk(getWalkPhase);
  const endedWalk = useWalk(walk => (walk.ending ? walk : null));

  // An arrival ends the check-ins, so its summary comes to the front. It never closes the camera.
  useEffect(() => {
    const hasCamera = navigation.getState().routes.some(({ name }) => name === 'Camera');
    if (endedWalk && !hasCamera) navigation.popTo('Main');
  }, [endedWalk, navigation]);

  if (endedWalk?.ending) return <WalkSummaryScreen walk={endedWalk} ending={endedWalk.ending} />;
  return phase ? <ActiveWalkScreen /> : <HomeScreen />;
}
