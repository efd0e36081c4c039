type Interval = { center: number; length: number };

/** Adjacent intervals that touch and move as one. */
type Block = { lengths: number[]; length: number; start: number };

/**
 * Moves ordered intervals apart until none overlaps, with the least squared displacement (the pool
 * adjacent violators algorithm). Returns their new centres.
 */
export function spreadIntervals(intervals: readonly Interval[]): number[] {
  const blocks: Block[] = [];
  for (const { center, length } of intervals) {
    let block: Block = { lengths: [length], length, start: center - length / 2 };
    let previous = blocks.at(-1);
    while (previous && previous.start + previous.length > block.start) {
      block = mergeBlocks(previous, block);
      blocks.pop();
      previous = blocks.at(-1);
    }
    blocks.push(block);
  }
  return blocks.flatMap(listCenters);
}

function mergeBlocks(first: Block, second: Block): Block {
  const lengths = [...first.lengths, ...second.lengths];
  const overlap = first.start + first.length - second.start;
  return {
    lengths,
    length: first.length + second.length,
    start: first.start - (overlap * second.lengths.length) / lengths.length,
  };
}

function listCenters({ lengths, start }: Block): number[] {
  let end = start;
  return lengths.map((length) => {
    end += length;
    return end - length / 2;
  });
}
