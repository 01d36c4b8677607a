import type { Strings } from '../../i18n/strings';
import { markup, type Markup } from './markup';
import type { Content } from './paper';
import { fitted, roleName } from './parts';
import { TURN_NUMBER_WIDTH, type Grid } from './turn-grid';
import { layOutTurns, type Cell, type TurnBlock } from './turn-layout';

/** The body of each page of turns. Each is a table of its own: iOS doesn't repeat a `thead`. */
export function turnPages(content: Content, t: Strings): Markup[] {
  const { grid, pages } = layOutTurns(content);
  return pages.map(
    (blocks) =>
      markup`<table>${headings(grid, t)}${blocks.map((block) => turnRows(block, t))}</table>`,
  );
}

function headings({ columns, timeAndPlaceWidth }: Grid, t: Strings): Markup {
  return markup`<thead><tr>
    <th style="width:${TURN_NUMBER_WIDTH + timeAndPlaceWidth}pt"><b>${t.share.turn}</b></th>
    ${columns.map(({ role, lanes }) => markup`<th class="first" colspan="${lanes}">${roleName(role, t)}</th>`)}
  </tr></thead>`;
}

function turnRows({ turn, timeAndPlace, lines }: TurnBlock, t: Strings): Markup {
  const heading = markup`<th rowspan="${lines.length}">
    <div class="turn"><b>${turn.index + 1}</b><div>${timeAndPlace.map(fitted)}</div></div>
  </th>`;
  const rows = lines.map(({ cells, height }, line) => {
    const slots = cells.flatMap((column) => column.map((cell, lane) => slot(cell, lane, t)));
    return markup`<tr style="height:${height}pt">${line === 0 ? heading : null}${slots}</tr>`;
  });
  return markup`<tbody>${rows}</tbody>`;
}

function slot(cell: Cell, lane: number, t: Strings): Markup {
  const position = lane === 0 ? 'first' : '';
  if (cell === 'blank') return markup`<td class="${position}"></td>`;
  const content = cell === 'gap' ? markup`<p class="gap">${t.common.emptySlot}</p>` : fitted(cell);
  return markup`<td class="${position}">${content}</td>`;
}
