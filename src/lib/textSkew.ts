import type { TextBox, TextPage } from './textBox';

/** About 14 degrees. */
const MAX_SLOPE = 0.25;
const SLOPE_STEP = 0.002;
const ZERO_SLOPE_INDEX = MAX_SLOPE / SLOPE_STEP;
const SLOPE_COUNT = 2 * ZERO_SLOPE_INDEX + 1;
/** Bounds the number of pairs, so that the estimate is linear in the number of boxes. */
const MAX_ANCHOR_COUNT = 32;
/** In steps. Close neighbors are aligned at almost any slope, and do not vote. */
const MAX_VOTE_RADIUS = 60;
/** The vote of a steeper pair cannot reach `MAX_SLOPE`. */
const MAX_VOTING_SLOPE = MAX_SLOPE + MAX_VOTE_RADIUS * SLOPE_STEP;
/** Exceeds the rounding error of the sums, so that a page without pairs is taken as straight. */
const MIN_SCORE = 0.01;
/** The share by which the margin, and the boxes' heights, each raise a slope's score. */
const SUPPORT_WEIGHT = 0.25;
/** How far a slope may lie from the one that the heights imply and still be supported by them. */
const INFLATION_TOLERANCE = 0.025;
/** The votes that an unsupported slope loses at `MAX_SLOPE`, so that one chance pair is not enough. */
const MAX_SLOPE_PENALTY = 4;

/** A box projected on an axis: its extent along the axis and its offset across it. */
interface Segment {
  start: number;
  end: number;
  offset: number;
}

function addAt(values: Float64Array, index: number, addend: number): void {
  values[index] = (values[index] ?? 0) + addend;
}

/**
 * Each pair of disjoint segments votes for the slopes that align it to within `tolerance`. A vote
 * is a triangle around the pair's own slope, recorded as three second differences.
 */
function countAlignmentVotes(segments: Segment[], tolerance: number): Float64Array {
  const padding = 2 * MAX_VOTE_RADIUS;
  const differences = new Float64Array(SLOPE_COUNT + 2 * padding);
  const stride = Math.ceil(segments.length / MAX_ANCHOR_COUNT);
  for (const anchor of segments.filter((_, index) => index % stride === 0)) {
    for (const other of segments) {
      if (other.start < anchor.end && anchor.start < other.end) continue;
      const distance = (other.start + other.end - anchor.start - anchor.end) / 2;
      const slope = (other.offset - anchor.offset) / distance;
      if (slope > MAX_VOTING_SLOPE || slope < -MAX_VOTING_SLOPE) continue;
      const radius = Math.ceil(tolerance / Math.abs(distance) / SLOPE_STEP);
      if (!(radius > 0 && radius < MAX_VOTE_RADIUS)) continue;
      const peakIndex = padding + ZERO_SLOPE_INDEX + Math.round(slope / SLOPE_STEP) + 1;
      addAt(differences, peakIndex - radius, 1 / radius);
      addAt(differences, peakIndex, -2 / radius);
      addAt(differences, peakIndex + radius, 1 / radius);
    }
  }
  let gradient = 0;
  let voteCount = 0;
  const votes = differences.map((difference) => {
    gradient += difference;
    voteCount += gradient;
    return voteCount;
  });
  return votes.subarray(padding, padding + SLOPE_COUNT);
}

/** Returns the lower quartile of the heights, since skew inflates the height of wide boxes. */
export function estimateTextHeight(boxes: readonly TextBox[]): number {
  const heights = boxes.map((box) => box.height).sort((a, b) => a - b);
  return heights[Math.floor(heights.length / 4)] ?? 0;
}

function getMedian(values: number[]): number {
  return values.sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

/** Returns the unsigned slope at which wide boxes would be as much taller than narrow ones as they are. */
function estimateInflation({ boxes, aspectRatio }: TextPage): number {
  const boxesByWidth = [...boxes].sort((a, b) => a.width - b.width);
  const count = Math.ceil(boxes.length / 3);
  const getDifference = (key: 'width' | 'height'): number =>
    getMedian(boxesByWidth.slice(-count).map((box) => box[key])) -
    getMedian(boxesByWidth.slice(0, count).map((box) => box[key]));
  return Math.max(0, getDifference('height') / (getDifference('width') * aspectRatio) || 0);
}

/**
 * Returns the tangent of the page's clockwise rotation. Evenly spaced rows also align when one
 * column is shifted by a row, so the left margin and the boxes' heights settle near ties.
 */
export function estimateSkew({ boxes, aspectRatio }: TextPage): number {
  const tolerance = estimateTextHeight(boxes) * 0.4;
  const sortedBoxes = [...boxes].sort((a, b) => a.y - b.y || a.x - b.x);
  const rowVotes = countAlignmentVotes(
    sortedBoxes.map(({ x, y, width, height }) => ({
      start: x * aspectRatio,
      end: (x + width) * aspectRatio,
      offset: y + height / 2,
    })),
    tolerance,
  );
  const marginVotes = countAlignmentVotes(
    sortedBoxes.map(({ x, y, height }) => ({
      start: y,
      end: y + height,
      offset: -x * aspectRatio,
    })),
    tolerance * 2,
  );
  const maxMarginVotes = Math.max(1, ...marginVotes);
  const inflation = estimateInflation({ boxes, aspectRatio });
  let best = { slope: 0, score: MIN_SCORE };
  rowVotes.forEach((voteCount, index) => {
    const slope = (index - ZERO_SLOPE_INDEX) * SLOPE_STEP;
    const marginSupport = (marginVotes[index] ?? 0) / maxMarginVotes;
    const heightSupport = Math.max(
      0,
      1 - Math.abs(Math.abs(slope) - inflation) / INFLATION_TOLERANCE,
    );
    const doubt = (1 - Math.max(marginSupport, heightSupport)) * (Math.abs(slope) / MAX_SLOPE);
    const score =
      (voteCount - MAX_SLOPE_PENALTY * doubt) *
      (1 + SUPPORT_WEIGHT * (marginSupport + heightSupport));
    if (score > best.score) best = { slope, score };
  });
  return best.slope;
}
