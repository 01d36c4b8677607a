import { generateTable } from '../../src/assigner/generate';
import { finish } from '../../src/domain/long-work';
import type { Member } from '../../src/domain/member';
import type { RuleSet } from '../../src/domain/table';
import { aTable } from '../support/builders';

/** What to seed the preview with, for a generated table at /tables/table. */
export function groupWithTable(members: Member[], rules: Partial<RuleSet>) {
  const draft = aTable([{}], {
    id: 'table',
    title: '夏祭り',
    eventDate: '2026-07-18',
    members,
    rules,
  });
  return { members, tables: [finish(generateTable(draft, 1)).table] };
}
