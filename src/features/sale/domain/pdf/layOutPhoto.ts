interface Size {
  width: number;
  height: number;
}

/** In PDF coordinates: points, with the origin at the bottom left. */
export interface Rectangle extends Size {
  x: number;
  y: number;
}

export interface PhotoColumn {
  /** Where the whole photo is drawn. */
  photo: Rectangle;
  /** The part of it that is visible. */
  clip: Rectangle;
}

const COLUMN_COUNTS = [1, 2, 3, 4];
const COLUMN_GAP = 12;
/** Repeated at the top of the next column, so that a printed line is whole in one of them. */
const COLUMN_OVERLAP = 24;
/** A further column must enlarge the photo by this factor to be worth the cut. */
const MIN_ENLARGEMENT = 1.2;

function getScale(size: Size, frame: Size, columnCount: number): number {
  const availableWidth = (frame.width - COLUMN_GAP * (columnCount - 1)) / columnCount;
  const availableHeight = frame.height * columnCount - COLUMN_OVERLAP * (columnCount - 1);
  return Math.min(availableWidth / size.width, availableHeight / size.height);
}

/** Fits a photo at the top of `frame`. A long, narrow receipt continues in further columns. */
export function layOutPhoto(size: Size, frame: Rectangle): PhotoColumn[] {
  const columnCount = COLUMN_COUNTS.reduce((best, count) =>
    getScale(size, frame, count) > getScale(size, frame, best) * MIN_ENLARGEMENT ? count : best,
  );
  const scale = getScale(size, frame, columnCount);
  const width = size.width * scale;
  const height = size.height * scale;
  const columnHeight = (height + COLUMN_OVERLAP * (columnCount - 1)) / columnCount;
  const left = frame.x + (frame.width - (width + COLUMN_GAP) * columnCount + COLUMN_GAP) / 2;
  const top = frame.y + frame.height;
  return Array.from({ length: columnCount }, (_, index) => {
    const x = left + index * (width + COLUMN_GAP);
    return {
      photo: { x, y: top - height + index * (columnHeight - COLUMN_OVERLAP), width, height },
      clip: { x, y: top - columnHeight, width, height: columnHeight },
    };
  });
}
