import type { TextBox, TextPage } from './textBox';

/** About 14 degrees. */
const MAX_SLOPE = 0.25;
const SLOPE_STEP = 0.002;
const ZERO_SLOPE_INDEX = MAX_SLOPE / SLOPE_STEP;
const SLOPE_COUNT = 2 * ZERO_SLOPE_INDEX + 1;
/** Bounds the number of pairs, so that the estimate is linear in the number of boxes. */
const MAX_ANCHOR_COUNT = 48;
const MARGIN_WEIGHT = 0.15;

/** A box projected on an axis: its extent along the axis and its offset across it. */
interface Segment {
  start: number;
  end: number;
  offset: number;
}

/** Each pair of disjoint segments votes for the slopes that align it to within `tolerance`. */
function countAlignmentVotes(segments: Segment[], tolerance: number): Float64Array {
  const votes = new Float64Array(SLOPE_COUNT);
  const stride = Math.ceil(segments.length / MAX_ANCHOR_COUNT);
  const anchors = segments.filter((_, index) => index % stride === 0);
  for (const anchor of anchors) {
    for (const other of segments) {
      if (other.start < anchor.end && anchor.start < other.end) continue;
      const distance = (other.start + other.end - anchor.start - anchor.end) / 2;
      const radius = tolerance / Math.abs(distance) / SLOPE_STEP;
      // Close neighbors are aligned at almost any slope.
      if (!(radius < ZERO_SLOPE_INDEX / 2)) continue;
      const center = ZERO_SLOPE_INDEX + (other.offset - anchor.offset) / distance / SLOPE_STEP;
      const lastIndex = Math.min(SLOPE_COUNT - 1, center + radius);
      for (let index = Math.max(0, Math.ceil(center - radius)); index <= lastIndex; index += 1) {
        votes[index] = (votes[index] ?? 0) + 1 - Math.abs(index - center) / radius;
      }
    }
  }
  return votes;
}

/** Returns the lower quartile of the heights, since skew inflates the height of wide boxes. */
export function estimateTextHeight(boxes: readonly TextBox[]): number {
  const heights = boxes.map((box) => box.height).sort((a, b) => a - b);
  return heights[Math.floor(heights.length / 4)] ?? 0;
}

/**
 * Returns the tangent of the page's clockwise rotation. Evenly spaced rows also align when one
 * column is shifted by a row, so the direction of the left margin settles near ties.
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
  let best = { slope: 0, score: 0 };
  rowVotes.forEach((voteCount, index) => {
    const slope = (index - ZERO_SLOPE_INDEX) * SLOPE_STEP;
    const marginSupport = (marginVotes[index] ?? 0) / maxMarginVotes;
    // A steep slope needs more evidence than a single accidental pair.
    const evidence = voteCount - (4 * Math.abs(slope) * (1 - marginSupport)) / MAX_SLOPE;
    const score = evidence * (1 + MARGIN_WEIGHT * marginSupport);
    if (score > best.score) best = { slope, score };
  });
  return best.slope;
}
