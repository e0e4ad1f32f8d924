// Tests the replay command on generated CSV files.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createPoint } from '../../test/builders';
import {
  appendStop,
  createLaps,
  createLine,
  followWaypoints,
  recordFixes,
} from '../../test/generatedPaths';
import { runReplay } from './runReplay';

const HEADER = 'elapsed_s,lat,lng,accuracy_m,speed_mps';
const directory = mkdtempSync(join(tmpdir(), 'replay-'));
let fileCount = 0;

afterAll(() => rmSync(directory, { recursive: true }));

const formatRows = positions =>
  recordFixes(positions).map(({ elapsedS, lat, lng }) => `${elapsedS},${lat},${lng},,`);
const formatCsv = rows => [HEADER, ...rows, ''].join('\n');

function writeFile(text) {
  const filePath = join(directory, `${++fileCount}.csv`);
  writeFileSync(filePath, text);
  return filePath;
}

async function replayFiles(...args) {
  const results = [];
  await runReplay(args, line => results.push(JSON.parse(line)));
  return results;
}

const WALK_ROWS = formatRows(followWaypoints(createLine(280)));
const walkFile = writeFile(formatCsv(WALK_ROWS));
const stopFile = writeFile(formatCsv(formatRows(appendStop([{ x: 0, y: 0 }], 250))));
const loopFile = writeFile(formatCsv(formatRows(followWaypoints(createLaps(createLine(280), 1)))));

async function expectSameResultAsWalk(text) {
  const [expected, result] = await replayFiles(walkFile, writeFile(text));

  expect({ ...result, file: walkFile }).toEqual(expected);
}

it('prints one result for each file, in order', async () => {
  expect(await replayFiles(walkFile, stopFile)).toEqual([
    { file: walkFile, distanceM: 280, arrivedAtS: null, checkIns: [], calls: [] },
    {
      file: stopFile,
      distanceM: 0,
      arrivedAtS: null,
      checkIns: [120, 240].map(promptedAtS => ({
        promptedAtS,
        reason: 'stationary',
        outcome: 'ok',
      })),
      calls: [],
    },
  ]);
});

describe('options', () => {
  it('calls the contact with --answer=none', async () => {
    expect(await replayFiles('--answer=none', stopFile)).toMatchObject([
      { checkIns: [{ outcome: 'timeout_called_contact' }], calls: [{ atS: 150 }] },
    ]);
  });

  it('prompts later with --sensitivity=relaxed', async () => {
    const [{ checkIns }] = await replayFiles('--sensitivity=relaxed', stopFile);

    expect(checkIns).toMatchObject([{ promptedAtS: 240 }]);
  });

  it('runs past the last row with --end-time-s', async () => {
    const [{ checkIns }] = await replayFiles('--end-time-s=300', walkFile);

    expect(checkIns).toMatchObject([{ promptedAtS: 290, reason: 'no_gps' }]);
  });

  it('stops before the last row with --end-time-s', async () => {
    expect(await replayFiles('--end-time-s=100', walkFile)).toMatchObject([{ distanceM: 140 }]);
  });

  it('walks to the last usable fix in destination mode', async () => {
    const file = writeFile(formatCsv([...WALK_ROWS, '201,41,-3,80,', '202,0,0,5,']));

    expect(await replayFiles('--mode=destination', file)).toMatchObject([{ arrivedAtS: 185 }]);
  });

  it('walks to --destination', async () => {
    const { lat, lng } = createPoint(-1000);

    const [{ checkIns }] = await replayFiles(
      '--mode=destination',
      `--destination=${lat},${lng}`,
      walkFile,
    );

    expect(checkIns).toMatchObject([{ promptedAtS: 180, reason: 'not_approaching' }]);
  });

  it('repeats the file itself in repeat mode', async () => {
    expect(await replayFiles('--mode=repeat', loopFile)).toMatchObject([{ arrivedAtS: 385 }]);
  });

  it('repeats --guide', async () => {
    const results = await replayFiles('--mode=repeat', `--guide=${walkFile}`, loopFile);

    expect(results).toMatchObject([{ arrivedAtS: 185 }]);
  });

  it.each([
    [['--mode=fast'], '--mode must be one of free, destination, repeat, got "fast".'],
    [['--end-time-s=soon'], '--end-time-s must be a number of 0 or more, got "soon".'],
    [['--mode=destination', '--destination=40,'], 'must be LAT,LNG in degrees, got "40,".'],
    [['--destination=40,-3'], '--destination needs --mode=destination'],
    [['--guide=run.csv'], '--guide needs --mode=repeat'],
  ])('rejects %j', async (args, message) => {
    await expect(replayFiles(...args, walkFile)).rejects.toThrow(message);
  });

  it('rejects a guide that is too short to save', async () => {
    await expect(replayFiles('--mode=repeat', `--guide=${stopFile}`, walkFile)).rejects.toThrow(
      `${stopFile}: A route needs 50 m, but the walk has 0 m.`,
    );
  });
});

describe('input', () => {
  it.each(['50.5,NaN,nan,5,', '50.5,0,0,5,', '20,41,-3,5,', '-60,41,-3,5,'])(
    'leaves the row %s to the app’s filter',
    row => expectSameResultAsWalk(formatCsv(WALK_ROWS.toSpliced(51, 0, row))),
  );

  it.each([
    ['a byte-order mark', text => `\ufeff${text}`],
    ['CRLF line endings', text => text.replaceAll('\n', '\r\n')],
    ['semicolons', text => text.replaceAll(',', ';')],
    ['padded cells', text => text.replaceAll(',', ' , ')],
    ['empty rows', text => `${text}\n,,,,\n`],
    ['an upper-case header', text => text.toUpperCase()],
  ])('reads a file with %s', (_, transform) =>
    expectSameResultAsWalk(transform(formatCsv(WALK_ROWS))),
  );

  it.each([
    ['1,north,-3,5,', 'Line 3: lat must be a number such as 12.5, got "north".'],
    ['1,40,,5,', 'Line 3: lng must be a number such as 12.5, got "".'],
    ['1,"40,5",-3,5,', 'Line 3: lat must be a number such as 12.5, got "40,5".'],
    ['NaN,40,-3,5,', 'Line 3: elapsed_s must be a number such as 12.5, got "NaN".'],
    ['#N/A,40,-3,5,', 'Line 3: elapsed_s must be a number such as 12.5, got "#N/A".'],
    ['1,40,-3', 'Invalid Record Length: columns length is 5, got 3 on line 3'],
  ])('names the file and line of the row %s', async (row, message) => {
    const file = writeFile(formatCsv([WALK_ROWS[0], row]));

    await expect(replayFiles(file)).rejects.toThrow(`${file}: ${message}`);
  });

  it.each([
    ['time,lat,lng\n0,40,-3\n', 'The header must have one elapsed_s column, got "time,lat,lng".'],
    [HEADER, 'The recording has no data rows.'],
  ])('rejects the file %j', async (text, message) => {
    await expect(replayFiles(writeFile(text))).rejects.toThrow(message);
  });
});
