import { Drawing, type Block } from '../drawing';
import { paginateBlocks } from './paginate';

function createBlock(height: number, keepsWithPrevious = false): Block {
  return { height, keepsWithPrevious, getDrawing: () => new Drawing() };
}

function countBlocksByPage(blocks: Block[]) {
  return paginateBlocks(blocks, 100).map(page => page.length);
}

test('a credit that overflows takes the last stanza to its page', () => {
  expect(
    countBlocksByPage([
      createBlock(60),
      createBlock(35),
      createBlock(10, true),
    ]),
  ).toEqual([1, 2]);
});

test('credits longer than a page are divided', () => {
  expect(
    countBlocksByPage([
      createBlock(40),
      createBlock(50, true),
      createBlock(50, true),
    ]),
  ).toEqual([2, 1]);
});
