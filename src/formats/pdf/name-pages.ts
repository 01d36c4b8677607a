import { startTimeOf, type Placement } from '../../domain/line-up';
import type { RotationTable } from '../../domain/table';
import type { Strings } from '../../i18n/strings';
import { markup, type Markup } from './markup';
import { GRADE_HEIGHT, layOutNames, type Entry } from './name-layout';
import type { Content } from './paper';
import { fitted, roleIcon, roleName } from './parts';
import { rolesIn } from './turn-grid';

/** The body of each page of "Find your name". */
export function namePages(content: Content, t: Strings): Markup[] {
  const { table } = content;
  const legend = rolesIn(table).map((role) => roleName(role, t));
  const column = (entries: Entry[]) =>
    markup`<div class="column">${entries.map((entry) => memberRow(entry, table, t))}</div>`;
  return layOutNames(content).map(
    (columns) => markup`<div class="legend"><h2>${t.share.findYourName}</h2>${legend}</div>
      <div class="columns">${columns.map(column)}</div>`,
  );
}

function memberRow(
  { opensGrade, name, placements, height }: Entry,
  table: RotationTable,
  t: Strings,
): Markup {
  const turns =
    placements.length > 0
      ? placements.map((placement) => turnMark(placement, table))
      : markup`<small>${t.share.noTurns}</small>`;
  return markup`${opensGrade && markup`<h3>${t.common.grades[opensGrade]}</h3>`}
    <div class="member" style="min-height:${opensGrade ? height - GRADE_HEIGHT : height}pt">
      <div class="name">${fitted(name)}</div>
      <div class="turns">${turns}</div>
    </div>`;
}

function turnMark({ turn, role }: Placement, table: RotationTable): Markup {
  return markup`<div>
    <b>${roleIcon(role)}${turn.index + 1}</b><small>${startTimeOf(table, turn.index)}</small>
  </div>`;
}
