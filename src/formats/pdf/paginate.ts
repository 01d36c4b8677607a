export type Block = Readonly<{ height: number }>;

export function heightOf(blocks: readonly Block[]): number {
  return blocks.reduce((height, block) => height + block.height, 0);
}

/** Cuts `blocks` into runs no taller than `room`, in order. A taller block gets a run to itself. */
export function paginate<T extends Block>(blocks: readonly T[], room: number): T[][] {
  const pages: T[][] = [];
  let page: T[] = [];
  let used = Infinity;
  for (const block of blocks) {
    if (used + block.height > room) {
      page = [];
      pages.push(page);
      used = 0;
    }
    page.push(block);
    used += block.height;
  }
  return pages;
}
