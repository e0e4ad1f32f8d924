// Tests sampling, and what a track keeps of its fixes.
import { createFix } from '../../test/generatedPaths';
import { addFix, EMPTY_TRACK, getLastAcceptedFix } from './track';

const createTrack = fixes => fixes.reduce((track, fix) => addFix(track, fix).track, EMPTY_TRACK);
const listTimesS = track => track.recentFixes.map(fix => fix.timeMs / 1000);
const createFixes = (count, createFixAt) =>
  Array.from({ length: count }, (_, timeS) => createFixAt(timeS));

it('keeps a fix every 5 s at walking speed', () => {
  const track = createTrack(createFixes(12, timeS => createFix(timeS, 1.4 * timeS)));

  expect(listTimesS(track)).toEqual([0, 5, 10]);
});

it('keeps a fix sooner after 10 m', () => {
  const track = createTrack(createFixes(8, timeS => createFix(timeS, 4 * timeS)));

  expect(listTimesS(track)).toEqual([0, 3, 6]);
});

it('keeps a fix that is 0.1 s early', () => {
  expect(listTimesS(createTrack([createFix(0, 0), createFix(4.9, 0)]))).toEqual([0, 4.9]);
});

describe('a fix with accuracy worse than 50 m', () => {
  const usableFixes = [createFix(0, 0), createFix(5, 0, 0, 50)];
  const inaccurateFix = createFix(10, 80, 0, 51);

  it('is displayed', () => {
    expect(createTrack([...usableFixes, inaccurateFix]).displayFix).toBe(inaccurateFix);
  });

  it('changes nothing else', () => {
    expect(createTrack([...usableFixes, inaccurateFix])).toEqual({
      ...createTrack(usableFixes),
      displayFix: inaccurateFix,
    });
  });

  it('does not delay the next usable sample', () => {
    const track = createTrack(
      createFixes(8, timeS => createFix(timeS, 0, 0, timeS === 5 ? 80 : 5)),
    );

    expect(listTimesS(track)).toEqual([0, 6]);
  });
});

it('does not display a provisional fix', () => {
  const fixes = [createFix(0, 0), createFix(5, 7), createFix(10, 900)];

  expect(createTrack(fixes).displayFix).toBe(fixes[1]);
});

it('counts a provisional fix as GPS signal', () => {
  const track = createTrack([createFix(0, 0), createFix(5, 7), createFix(10, 900)]);

  expect(track.lastUsableFixAtMs).toBe(10_000);
});

it('keeps only the fixes of the relaxed window', () => {
  const timesS = listTimesS(createTrack(createFixes(1001, timeS => createFix(timeS, timeS))));

  expect([timesS[0], timesS.at(-1)]).toEqual([760, 1000]);
});

it('has no accepted fix at the start', () => {
  expect(getLastAcceptedFix(EMPTY_TRACK)).toBeNull();
});
