import {
  countAlignmentVotes,
  getSlopeAtIndex,
  listSegmentPairs,
  MAX_SLOPE,
  type SegmentPair,
} from './alignmentVotes';
import type { TextBox, TextPage } from './textBox';

/** Exceeds the rounding error of the sums, so that a page without pairs is taken as straight. */
const MIN_SCORE = 0.01;
/** The share by which the margin, and the boxes' heights, each raise a slope's score. */
const SUPPORT_WEIGHT = 0.25;
/** How far a slope may lie from the one that the heights imply and still be supported by them. */
const INFLATION_TOLERANCE = 0.025;
/** The votes that an unsupported slope loses at `MAX_SLOPE`, so that one chance pair is not enough. */
const MAX_SLOPE_PENALTY = 4;
/** Up to about 11 degrees between the top and the bottom of a page, the smallest first. */
const SLOPE_CHANGES = [0.02, 0.04, 0.06, 0.08, 0.1, 0.12, 0.14, 0.16, 0.18, 0.2].flatMap(
  (change) => [change, -change],
);
/** How many more votes perspective must get than no perspective: a share and a count. */
const MIN_PERSPECTIVE_GAIN = { share: 0.05, count: 2 };

export interface Skew {
  /** The tangent of the clockwise rotation at the page's center. */
  slope: number;
  /** How much the slope grows from top to bottom, as when the phone is tilted sideways. */
  slopeChange: number;
}

/** Returns the lower quartile of the heights, since skew inflates the height of wide boxes. */
export function estimateTextHeight(boxes: readonly TextBox[]): number {
  const heights = boxes.map((box) => box.height).sort((a, b) => a - b);
  return heights[Math.floor(heights.length / 4)] ?? 0;
}

function getMedian(values: number[]): number {
  return values.sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

function getMaximum(votes: Float64Array): number {
  let maximum = 0;
  for (let index = 0; index < votes.length; index += 1)
    maximum = Math.max(maximum, votes[index] ?? 0);
  return maximum;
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

/** Returns the slope change that aligns the most pairs, or 0 unless it aligns clearly more. */
function estimateSlopeChange(rowPairs: readonly SegmentPair[]): number {
  const { share, count } = MIN_PERSPECTIVE_GAIN;
  let best = {
    slopeChange: 0,
    voteCount: getMaximum(countAlignmentVotes(rowPairs)) * (1 + share) + count,
  };
  for (const slopeChange of SLOPE_CHANGES) {
    const voteCount = getMaximum(countAlignmentVotes(rowPairs, slopeChange));
    if (voteCount > best.voteCount) best = { slopeChange, voteCount };
  }
  return best.slopeChange;
}

/**
 * Estimates the page's rotation and perspective. Evenly spaced rows also align when one column is
 * shifted by a row, so the left margin and the boxes' heights break near ties.
 */
export function estimateSkew({ boxes, aspectRatio }: TextPage): Skew {
  const tolerance = estimateTextHeight(boxes) * 0.4;
  const sortedBoxes = [...boxes].sort((a, b) => a.y - b.y || a.x - b.x);
  const rowPairs = listSegmentPairs(
    sortedBoxes.map(({ x, y, width, height }) => ({
      start: x * aspectRatio,
      end: (x + width) * aspectRatio,
      offset: y + height / 2,
    })),
    tolerance,
  );
  const marginPairs = listSegmentPairs(
    sortedBoxes.map(({ x, y, height }) => ({
      start: y,
      end: y + height,
      offset: -x * aspectRatio,
    })),
    tolerance * 2,
  );
  const slopeChange = estimateSlopeChange(rowPairs);
  const rowVotes = countAlignmentVotes(rowPairs, slopeChange);
  const marginVotes = countAlignmentVotes(marginPairs);
  const maxMarginVotes = Math.max(1, getMaximum(marginVotes));
  const inflation = estimateInflation({ boxes, aspectRatio });
  let best = { slope: 0, score: MIN_SCORE };
  rowVotes.forEach((voteCount, index) => {
    const slope = getSlopeAtIndex(index);
    const marginSupport = (marginVotes[index] ?? 0) / maxMarginVotes;
    const heightSupport = Math.max(
      0,
      1 - Math.abs(Math.abs(slope) - inflation) / INFLATION_TOLERANCE,
    );
    const penaltyShare =
      (1 - Math.max(marginSupport, heightSupport)) * (Math.abs(slope) / MAX_SLOPE);
    const score =
      (voteCount - MAX_SLOPE_PENALTY * penaltyShare) *
      (1 + SUPPORT_WEIGHT * (marginSupport + heightSupport));
    if (score > best.score) best = { slope, score };
  });
  return { slope: best.slope, slopeChange };
}
