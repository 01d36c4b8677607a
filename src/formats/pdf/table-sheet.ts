import type { PrintedPage } from '../../device/device';
import type { RotationTable } from '../../domain/table';
import type { Strings } from '../../i18n/strings';
import type { TableNames } from '../../i18n/table-names';
import { safeFileName } from '../file-name';
import { fitText } from './fit-text';
import { markup, type Markup } from './markup';
import { namePages } from './name-pages';
import {
  DATELINE_HEIGHT,
  HEADINGS_HEIGHT,
  MARGIN,
  PAGE_NUMBER_WIDTH,
  SHEET_HEIGHT,
  SHEET_WIDTH,
} from './paper';
import { STYLE } from './style';
import { turnPages } from './turn-pages';

export type SheetOptions = Readonly<{ findYourName: boolean }>;

const TITLE_BOX = { width: SHEET_WIDTH - PAGE_NUMBER_WIDTH, size: 24, minSize: 15 };

/** The A4 sheet to tape to the float. Every page says which table it is, since pages get parted. */
export function tableSheet(
  table: RotationTable,
  { people }: TableNames,
  t: Strings,
  { findYourName }: SheetOptions,
): PrintedPage {
  const title = fitText(table.title, TITLE_BOX);
  const room = SHEET_HEIGHT - title.height - DATELINE_HEIGHT - HEADINGS_HEIGHT;
  const content = { table, people, room };
  const bodies = [...turnPages(content, t), ...(findYourName ? namePages(content, t) : [])];

  const pages = bodies.map(
    (body, i) => markup`<section>
      <header>
        <h1 style="font-size:${title.size}pt">${title.text}</h1>
        <span class="page-number">${i + 1} / ${bodies.length}</span>
      </header>
      ${dateline(table, t)}
      ${body}
    </section>`,
  );
  const { html } = markup`<!doctype html>
    <html lang="${t.language}">
      <head><meta charset="utf-8"><title>${table.title}</title>${STYLE}</head>
      <body>${pages}</body>
    </html>`;
  return { name: safeFileName(table.title), html, margin: MARGIN };
}

function dateline({ eventDate, updatedAt }: RotationTable, t: Strings): Markup {
  return markup`<div class="dateline">
    ${eventDate && t.common.day(eventDate)}
    <small>${t.common.lastChanged(t.common.moment(updatedAt))}</small>
  </div>`;
}
