/** About 14 degrees. */
export const MAX_SLOPE = 0.25;
const SLOPE_STEP = 0.002;
const ZERO_SLOPE_INDEX = MAX_SLOPE / SLOPE_STEP;
const SLOPE_COUNT = 2 * ZERO_SLOPE_INDEX + 1;
/** Bounds the number of pairs, so that the estimate is linear in the number of boxes. */
const MAX_ANCHOR_COUNT = 32;
/** In steps. Close neighbors are aligned at almost any slope, and do not vote. */
const MAX_VOTE_RADIUS = 60;
/** The vote of a steeper pair cannot reach `MAX_SLOPE`. */
const MAX_VOTING_SLOPE = MAX_SLOPE + MAX_VOTE_RADIUS * SLOPE_STEP;
const PADDING = 2 * MAX_VOTE_RADIUS;

/** A box projected on an axis: its extent along the axis and its offset across it. */
export interface Segment {
  start: number;
  end: number;
  offset: number;
}

/** Two disjoint segments, which may lie on one printed line. */
export interface SegmentPair {
  slope: number;
  /** The mean offset of the two, relative to the page's center. */
  position: number;
  /** How many steps a slope may differ from `slope` and still align the two. */
  radius: number;
}

/** Pairs a sample of `segments` with all others. `tolerance` is the largest offset within a line. */
export function listSegmentPairs(segments: readonly Segment[], tolerance: number): SegmentPair[] {
  const pairs: SegmentPair[] = [];
  const stride = Math.ceil(segments.length / MAX_ANCHOR_COUNT);
  for (const anchor of segments.filter((_, index) => index % stride === 0)) {
    for (const other of segments) {
      if (other.start < anchor.end && anchor.start < other.end) continue;
      const distance = (other.start + other.end - anchor.start - anchor.end) / 2;
      const slope = (other.offset - anchor.offset) / distance;
      if (Math.abs(slope) > MAX_VOTING_SLOPE) continue;
      const radius = Math.ceil(tolerance / Math.abs(distance) / SLOPE_STEP);
      if (!(radius > 0 && radius < MAX_VOTE_RADIUS)) continue;
      pairs.push({ slope, position: (anchor.offset + other.offset) / 2 - 0.5, radius });
    }
  }
  return pairs;
}

export function getSlopeAtIndex(index: number): number {
  return (index - ZERO_SLOPE_INDEX) * SLOPE_STEP;
}

function addAt(values: Float64Array, index: number, addend: number): void {
  values[index] = (values[index] ?? 0) + addend;
}

/**
 * Returns the votes for each slope at the page's center, if the slope grows by `slopeChange` from top
 * to bottom. A pair's vote is a triangle around its own slope, recorded as three second differences.
 */
export function countAlignmentVotes(pairs: readonly SegmentPair[], slopeChange = 0): Float64Array {
  const votes = new Float64Array(SLOPE_COUNT + 2 * PADDING);
  for (const { slope, position, radius } of pairs) {
    const centerSlope = slope - slopeChange * position;
    if (Math.abs(centerSlope) > MAX_VOTING_SLOPE) continue;
    const peakIndex = PADDING + ZERO_SLOPE_INDEX + Math.round(centerSlope / SLOPE_STEP) + 1;
    addAt(votes, peakIndex - radius, 1 / radius);
    addAt(votes, peakIndex, -2 / radius);
    addAt(votes, peakIndex + radius, 1 / radius);
  }
  let gradient = 0;
  let voteCount = 0;
  for (let index = 0; index < votes.length; index += 1) {
    gradient += votes[index] ?? 0;
    voteCount += gradient;
    votes[index] = voteCount;
  }
  return votes.subarray(PADDING, PADDING + SLOPE_COUNT);
}
