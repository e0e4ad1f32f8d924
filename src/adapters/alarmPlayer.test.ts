import { Platform } from 'react-native';
import { createAlarmPlayer } from './alarmPlayer';
import { startVibration, stopVibration } from './alarmVibration';

interface MockTone {
  category: string | null;
  loopCount: number;
  state: 'loading' | 'loaded' | 'playing' | 'released';
  finishLoading(error?: Error): void;
}

let mockTones: MockTone[] = [];

jest.mock('./alarmVibration');
// As in the library, every method does nothing until the sound has loaded.
jest.mock('react-native-sound', () => {
  let currentCategory: string | null = null;
  return class {
    static setCategory = (category: string) => (currentCategory = category);
    static setActive = () => {};
    category = currentCategory;
    loopCount = 0;
    state: MockTone['state'] = 'loading';
    finishLoading: MockTone['finishLoading'];

    constructor(_fileName: string, _basePath: string, onLoad: MockTone['finishLoading']) {
      this.finishLoading = error => {
        if (!error) this.state = 'loaded';
        onLoad(error);
      };
      mockTones.push(this);
    }
    setState(state: MockTone['state']) {
      if (this.state !== 'loading' && this.state !== 'released') this.state = state;
      return this;
    }
    setNumberOfLoops = (loopCount: number) => Object.assign(this, { loopCount });
    play = () => this.setState('playing');
    stop = () => this.setState('loaded');
    release = () => this.setState('released');
  };
});

function startAlarm(withSound = true) {
  const alarmPlayer = createAlarmPlayer();
  alarmPlayer.start({ withSound });
  return alarmPlayer;
}

beforeEach(() => {
  mockTones = [];
  jest.clearAllMocks();
});

it.each([
  ['android', 'Alarm'],
  ['ios', 'Playback'],
] as const)('on %s selects the %s category before loading the tone', (platform, category) => {
  Platform.OS = platform;
  startAlarm();
  expect(mockTones[0].category).toBe(category);
});

it('loops the tone once it has loaded', () => {
  startAlarm();
  mockTones[0].finishLoading();
  expect(mockTones[0]).toMatchObject({ state: 'playing', loopCount: -1 });
});

it('loads no tone without withSound', () => {
  startAlarm(false);
  expect(mockTones).toEqual([]);
});

it('vibrates even when the tone fails to load', () => {
  startAlarm();
  jest.mocked(stopVibration).mockClear();
  mockTones[0].finishLoading(new Error('resource not found'));
  expect(startVibration).toHaveBeenCalledTimes(1);
  expect(stopVibration).not.toHaveBeenCalled();
});

it('releases the tone on stop, so that iOS cannot replay it', () => {
  const alarmPlayer = startAlarm();
  mockTones[0].finishLoading();
  alarmPlayer.stop();
  expect(mockTones[0].state).toBe('released');
});

it('stops the vibration on stop', () => {
  const alarmPlayer = startAlarm();
  jest.mocked(stopVibration).mockClear();
  alarmPlayer.stop();
  expect(stopVibration).toHaveBeenCalledTimes(1);
});

it('never plays a tone that was stopped while loading', () => {
  startAlarm().stop();
  mockTones[0].finishLoading();
  expect(mockTones[0].state).toBe('released');
});

it('plays only the newer tone when a start replaces one that is loading', () => {
  startAlarm().start({ withSound: true });
  mockTones[1].finishLoading();
  mockTones[0].finishLoading();
  expect(mockTones.map(tone => tone.state)).toEqual(['released', 'playing']);
});

it('silences the tone when replaced by a vibration-only alarm', () => {
  const alarmPlayer = startAlarm();
  mockTones[0].finishLoading();
  alarmPlayer.start({ withSound: false });
  expect(mockTones.map(tone => tone.state)).toEqual(['released']);
});
