// The bottom of the stack: Home, the walk or its summary. No navigation can remove a running walk.
import { getWalkPhase } from '../domain/walkState';
import { useWalk } from '../hooks/useWalk';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ActiveWalkScreen } from '../screens/walk/ActiveWalkScreen';
import { WalkSummaryScreen } from '../screens/walk/WalkSummaryScreen';

export function MainScreen() {
  const phase = useWalk(getWalkPhase);
  const endedWalk = useWalk(walk => (walk.ending ? walk : null));
  if (endedWalk?.ending) return <WalkSummaryScreen walk={endedWalk} ending={endedWalk.ending} />;
  return phase ? <ActiveWalkScreen /> : <HomeScreen />;
}
