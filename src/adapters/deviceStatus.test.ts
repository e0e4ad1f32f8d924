import { AppState, type AppStateStatus } from 'react-native';
import { deviceStatus } from './deviceStatus';

function recordForegroundChanges(states: AppStateStatus[]): boolean[] {
  AppState.currentState = 'active';
  const changes: boolean[] = [];
  deviceStatus.subscribeToForeground(isInForeground => changes.push(isInForeground));
  const [, emitState] = (AppState.addEventListener as jest.Mock).mock.lastCall;
  states.forEach(state => emitState(state));
  return changes;
}

it.each(['unknown', 'inactive'] as const)('counts the launch state %s as foreground', state => {
  AppState.currentState = state;
  expect(deviceStatus.isAppInForeground()).toBe(true);
});

it('reports no change when an iOS dialog opens and closes', () => {
  expect(recordForegroundChanges(['inactive', 'active'])).toEqual([]);
});

it('reports leaving and returning once each', () => {
  expect(recordForegroundChanges(['inactive', 'background', 'active'])).toEqual([false, true]);
});

it('is unlocked at once without the Kotlin module', async () => {
  expect(await deviceStatus.requestUnlock()).toBe(true);
});
