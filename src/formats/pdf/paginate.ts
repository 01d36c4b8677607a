import { sumOf } from '../../domain/sum';

type Block = Readonly<{ height: number }>;

export function heightOf(blocks: readonly Block[]): number {
  return sumOf(blocks, (block) => block.height);
}

/**
 * Cuts `blocks`, each with `spacing` added, into runs no taller than `room`. A block that is taller
 * than that gets a run to itself.
 */
export function paginate<T extends Block>(blocks: readonly T[], room: number, spacing = 0): T[][] {
  const pages: T[][] = [];
  let page: T[] = [];
  let left = 0;
  for (const block of blocks) {
    if (block.height + spacing > left) {
      page = [];
      pages.push(page);
      left = room;
    }
    page.push(block);
    left -= block.height + spacing;
  }
  return pages;
}

export function inGroupsOf<T>(size: number, items: readonly T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, group) =>
    items.slice(group * size, (group + 1) * size),
  );
}
