// Tests which fixes the jump filter accepts.
import { createFix } from '../../test/generatedPaths';
import { EMPTY_JUMP_FILTER, filterJumps } from './jumpFilter';

/** Returns the positions that are accepted out of `eastsM`, which are `intervalS` apart. */
function listAcceptedPositions(eastsM, intervalS = 5) {
  const fixes = eastsM.map((eastM, index) => createFix(index * intervalS, eastM));
  let filter = EMPTY_JUMP_FILTER;
  return fixes.flatMap(fix => {
    const result = filterJumps(filter, fix);
    filter = result.filter;
    return result.acceptedFixes.map(acceptedFix => eastsM[fixes.indexOf(acceptedFix)]);
  });
}

it('holds the first fix until a second one confirms it', () => {
  expect(listAcceptedPositions([0])).toEqual([]);
});

it('accepts the fixes of a run without delay', () => {
  expect(listAcceptedPositions([0, 22, 44])).toEqual([0, 22, 44]);
});

it('holds a jump until the next fix', () => {
  expect(listAcceptedPositions([0, 7, 500])).toEqual([0, 7]);
});

it('drops a jump that the next fix contradicts', () => {
  expect(listAcceptedPositions([0, 7, 500, 21])).toEqual([0, 7, 21]);
});

it('accepts a jump that the next fix confirms', () => {
  expect(listAcceptedPositions([0, 7, 500, 507])).toEqual([0, 7, 500, 507]);
});

it('drops a first fix that the next two contradict', () => {
  expect(listAcceptedPositions([500, 0, 7])).toEqual([0, 7]);
});

it('keeps the first fix when the second is a glitch', () => {
  expect(listAcceptedPositions([0, 500, 14])).toEqual([0, 14]);
});

it('follows a vehicle one fix behind', () => {
  expect(listAcceptedPositions([0, 7, 150, 300, 450])).toEqual([0, 7, 150, 300]);
});

it('drops a small glitch that is too fast for a runner', () => {
  expect(listAcceptedPositions([0, 1, 25, 3], 1)).toEqual([0, 1, 3]);
});

it.each([
  [90, [0, 7, 90]],
  [120, [0, 7]],
])('after a gap in fixes, for a move to %i m accepts %j', (eastM, expected) => {
  expect(listAcceptedPositions([0, 7, eastM], 60)).toEqual(expected);
});
