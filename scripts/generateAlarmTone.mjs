// Synthesises the looping alarm tone as 16-bit PCM, a format that iOS notifications accept too.
import { writeFileSync } from 'node:fs';

const OUTPUT_PATHS = [
  'android/app/src/main/res/raw/check_in_alarm.wav',
  'ios/Tuvera/check_in_alarm.wav',
];
const SAMPLE_RATE_HZ = 22_050;
const DURATION_S = 2.4;
const NOTE_DURATION_S = 0.15;
const FADE_DURATION_S = 0.008;
const PEAK_AMPLITUDE = 0.95 * 32_767;
// Two rising phrases, in the range where phone speakers are loudest. 0 is a rest.
const NOTE_FREQUENCIES_HZ = [1319, 1760, 2217, 2637, 0, 0, 1319, 1760, 2217, 2637, 2217, 2637];

function getSample(timeS) {
  const frequencyHz = NOTE_FREQUENCIES_HZ[Math.floor(timeS / NOTE_DURATION_S)] ?? 0;
  const noteTimeS = timeS % NOTE_DURATION_S;
  const edgeDistanceS = Math.min(noteTimeS, NOTE_DURATION_S - noteTimeS);
  const envelope = Math.min(1, edgeDistanceS / FADE_DURATION_S);
  const phase = 2 * Math.PI * frequencyHz * noteTimeS;
  // The third harmonic flattens the wave, which makes it louder at the same peak.
  return envelope * (Math.sin(phase) + 0.3 * Math.sin(3 * phase));
}

function encodeWav(samples) {
  const dataSize = samples.length * 2;
  const wav = Buffer.alloc(44 + dataSize);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(36 + dataSize, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per frame
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(dataSize, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * PEAK_AMPLITUDE), 44 + index * 2);
  });
  return wav;
}

const sampleCount = Math.round(DURATION_S * SAMPLE_RATE_HZ);
const wav = encodeWav(
  Array.from({ length: sampleCount }, (_, index) => getSample(index / SAMPLE_RATE_HZ)),
);
for (const outputPath of OUTPUT_PATHS) writeFileSync(outputPath, wav);
