// The current walk: its snapshot, and its track in chunks so that the cost of a write stays flat.
import * as v from 'valibot';
import { trackPointSchema, type CheckIn, type TrackPoint, type Walk } from '../domain/records';
import { walkSnapshotSchema, type WalkSnapshot } from '../domain/walkSnapshot';
import { CHECK_INS, WALKS } from './collections';
import type { RecordChanges, RecordStore } from './RecordStore';

const CURRENT_WALK_KEY = 'currentWalk';
const CHUNK_POINT_COUNT = 12;

const currentWalkSchema = v.object({ snapshot: walkSnapshotSchema, pointCount: v.number() });
const chunkSchema = v.array(trackPointSchema);

export interface WalkUpdate {
  snapshot: WalkSnapshot;
  newPoints: Omit<TrackPoint, 'walkId' | 'seq'>[];
  /** Null when unchanged, as is `checkIn`. */
  walk: Walk | null;
  checkIn: CheckIn | null;
}

function getChunkKey(walkId: string, seq: number): string {
  return `track/${walkId}/${Math.floor(seq / CHUNK_POINT_COUNT)}`;
}

function listChunkKeys(walkId: string, pointCount: number): string[] {
  return Array.from({ length: Math.ceil(pointCount / CHUNK_POINT_COUNT) }, (_, index) =>
    getChunkKey(walkId, index * CHUNK_POINT_COUNT),
  );
}

export class WalkRepository {
  private pointCount = 0;
  private lastChunk: TrackPoint[] = [];

  constructor(private readonly records: RecordStore) {}

  /** Reads the walk that was left open, and prepares `save` to continue its track. */
  async readCurrent(): Promise<{ snapshot: WalkSnapshot; points: TrackPoint[] } | null> {
    const currentWalk = await this.records.read(CURRENT_WALK_KEY, currentWalkSchema);
    if (!currentWalk) return null;

    const { snapshot, pointCount } = currentWalk;
    const chunks = await this.records.readMany(listChunkKeys(snapshot.id, pointCount), chunkSchema);
    const points = chunks.flat();
    const lastChunkStartSeq = pointCount - (pointCount % CHUNK_POINT_COUNT);
    this.pointCount = pointCount;
    this.lastChunk = points.filter(point => point.seq >= lastChunkStartSeq);
    return { snapshot, points };
  }

  save({ snapshot, newPoints, walk, checkIn }: WalkUpdate): void {
    const changes: RecordChanges = {};
    for (const point of newPoints) {
      const seq = this.pointCount++;
      const earlierPoints = seq % CHUNK_POINT_COUNT === 0 ? [] : this.lastChunk;
      this.lastChunk = [...earlierPoints, { ...point, walkId: snapshot.id, seq }];
      changes[getChunkKey(snapshot.id, seq)] = this.lastChunk;
    }
    changes[CURRENT_WALK_KEY] = { snapshot, pointCount: this.pointCount };
    if (walk) changes[WALKS.getKey(walk)] = walk;
    if (checkIn) changes[CHECK_INS.getKey(checkIn)] = checkIn;
    void this.records.writeInBackground(changes);
  }

  /** Keeps the final `walk` record, and deletes the snapshot and the track. */
  close(walk: Walk): void {
    const changes: RecordChanges = { [WALKS.getKey(walk)]: walk };
    for (const key of listChunkKeys(walk.id, this.pointCount)) changes[key] = null;
    changes[CURRENT_WALK_KEY] = null;
    this.pointCount = 0;
    this.lastChunk = [];
    void this.records.writeInBackground(changes);
  }
}
