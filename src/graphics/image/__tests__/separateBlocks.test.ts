import { separateBlocks } from '../separateBlocks';

const BOUNDS = { x: 0, y: 0, width: 400, height: 400 };

function buildBlock(x: number, y: number, { width = 100, height = 50 } = {}) {
  return { x, y, width, height, createElements: () => [] };
}

describe('separateBlocks', () => {
  it('keeps a row level when one of its blocks must move', () => {
    const blocks = [
      buildBlock(100, 100, { height: 150 }),
      buildBlock(300, 100),
      buildBlock(100, 200),
    ];

    const [tallBlock, shortBlock] = separateBlocks(blocks, BOUNDS);

    expect(shortBlock.y).toBe(tallBlock.y);
  });

  it('keeps a column straight when one of its blocks must move', () => {
    const blocks = [buildBlock(200, 100), buildBlock(200, 300), buildBlock(140, 100)];

    const [upperBlock, lowerBlock] = separateBlocks(blocks, BOUNDS);

    expect(lowerBlock.x).toBe(upperBlock.x);
  });

  it('returns null for a row wider than the bounds', () => {
    const blocks = [buildBlock(100, 100, { width: 350 }), buildBlock(300, 100)];

    expect(separateBlocks(blocks, BOUNDS)).toBeNull();
  });

  it('returns null for two blocks with the same anchor', () => {
    expect(separateBlocks([buildBlock(100, 100), buildBlock(100, 100)], BOUNDS)).toBeNull();
  });
});
