// AlarmPlayer on react-native-sound: Android's alarm stream, and an iOS playback session, which
// ignores the mute switch.
import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { AlarmPlayer } from '../ports/AlarmPlayer';
import { startVibration, stopVibration, vibrateOnce } from './alarmVibration';
import { ALARM_TONE_FILE_NAME } from './resourceNames';

const LOOP_INDEFINITELY = -1;

export function createAlarmPlayer(): AlarmPlayer {
  let currentTone: Sound | null = null;

  function startTone(): void {
    // Android reads the category when the Sound is constructed. Without mixing, iOS cannot start
    // the session in the background, and Android pauses the tone when it loses audio focus.
    Sound.setCategory(Platform.OS === 'android' ? 'Alarm' : 'Playback', true);
    const tone = new Sound(ALARM_TONE_FILE_NAME, Sound.MAIN_BUNDLE, error => {
      if (error) return;
      if (tone === currentTone) tone.setNumberOfLoops(LOOP_INDEFINITELY).play();
      else tone.release();
    });
    currentTone = tone;
  }

  function stopTone(): void {
    const tone = currentTone;
    if (!tone) return;
    currentTone = null;
    // On iOS a stopped tone replays after an audio interruption unless it is released.
    tone.stop().release();
    // Ends the ducking of other apps' audio on iOS.
    Sound.setActive(false);
  }

  function stop(): void {
    stopVibration();
    stopTone();
  }

  return {
    start({ withSound }) {
      stop();
      startVibration();
      if (withSound) startTone();
    },
    stop,
    vibrateOnce,
  };
}
