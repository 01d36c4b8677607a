import type { Strings } from '../../i18n/strings';
import { widthInEms, type FittedText } from './fit-text';
import { markup, type Markup } from './markup';
import { CELL_PADDING, type Content } from './paper';
import { fitted, ROLE_ICON_EMS, roleName } from './parts';
import type { Grid } from './turn-grid';
import { layOutTurns, lineHeight, type Line, type TurnRow } from './turn-layout';

const ROLE_HEADING_SIZE = 15;

/** The body of each page of turns. Each is a table of its own: iOS doesn't repeat a `thead`. */
export function turnPages(content: Content, t: Strings): Markup[] {
  const { grid, spacing, pages } = layOutTurns(content);
  return pages.map(
    (rows) => markup`<table style="--lane:${grid.laneWidth}pt;--line:${lineHeight(grid)}pt">
      <thead>${headings(grid, t)}</thead>
      <tbody>${rows.map((row) => turnRow(row, spacing, t))}</tbody>
    </table>`,
  );
}

function headings({ headingWidth, columns, laneWidth }: Grid, t: Strings): Markup {
  const roles = columns.map(({ role, lanes }) => {
    const width = lanes * laneWidth;
    const ems = ROLE_ICON_EMS + widthInEms(t.common.roles[role]);
    const size = Math.min(ROLE_HEADING_SIZE, Math.floor((width - CELL_PADDING) / ems));
    return markup`<th style="width:${width}pt;font-size:${size}pt">${roleName(role, t)}</th>`;
  });
  return markup`<tr><th style="width:${headingWidth}pt"><b>${t.share.turn}</b></th>${roles}</tr>`;
}

function turnRow(
  { turn, timeAndPlace, columns, height }: TurnRow,
  spacing: number,
  t: Strings,
): Markup {
  const cells = columns.map((lines) => markup`<td>${lines.map((line) => nameLine(line, t))}</td>`);
  return markup`<tr style="height:${height + spacing}pt">
    <th><div class="turn"><b>${turn.index + 1}</b><div>${timeAndPlace.map(fitted)}</div></div></th>
    ${cells}
  </tr>`;
}

function nameLine({ names }: Line, t: Strings): Markup {
  const slots = names.map((name) => slot(name, t));
  return markup`<div class="line">${slots}</div>`;
}

/** An empty slot is a box in which to write a name by hand. */
function slot(name: FittedText | null, t: Strings): Markup {
  return name ? fitted(name) : markup`<p><span class="gap">${t.common.emptySlot}</span></p>`;
}
