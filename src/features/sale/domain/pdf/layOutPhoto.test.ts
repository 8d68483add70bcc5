import { layOutPhoto } from './layOutPhoto';

const FRAME = { x: 50, y: 50, width: 500, height: 700 };

it('fills the width with an ordinary photo, from the top', () => {
  const photo = { x: 50, y: 125, width: 500, height: 625 };

  expect(layOutPhoto({ width: 1600, height: 2000 }, FRAME)).toEqual([{ photo, clip: photo }]);
});

it('continues a long receipt in a second column that ends with its last line', () => {
  const columns = layOutPhoto({ width: 1200, height: 6000 }, FRAME);

  expect(columns).toHaveLength(2);
  expect(columns[1]!.photo.y).toBeCloseTo(columns[1]!.clip.y);
});
