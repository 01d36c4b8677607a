import { LINE_HEIGHT } from './fit-text';
import { markup } from './markup';
import { COLUMN_WIDTH, GRADE_HEIGHT, PLACEMENT_HEIGHT } from './name-layout';
import {
  CELL_PADDING,
  DATELINE_HEIGHT,
  HEADINGS_HEIGHT,
  MARGIN,
  PAGE_NUMBER_WIDTH,
  RULE_WIDTH,
  SHEET_WIDTH,
} from './paper';
import { TURN_NUMBER_WIDTH } from './turn-grid';

// One ink and its tints, so that a monochrome copy loses nothing.
const INK = '#1A2040';
const MUTED = '#43475F';
const RULE = '#A3A7BA';
const TINT = '#EEF0F6';

/** Nothing that holds users' text has a fixed height or hides its overflow, so none is ever cut off. */
export const STYLE = markup`<style>
  @page { size: A4; margin: ${MARGIN}pt }
  * { box-sizing: border-box; margin: 0; padding: 0 }
  body {
    width: ${SHEET_WIDTH}pt;
    color: ${INK};
    font: 700 11pt/${LINE_HEIGHT} Helvetica, Roboto, Arial, "Hiragino Sans", "Noto Sans CJK JP", sans-serif;
    word-break: keep-all;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  section + section { break-before: page }
  b { font-weight: inherit }
  small { color: ${MUTED}; font-size: 9pt; font-weight: 400 }
  svg { flex: none; width: 1.35em; height: 1.35em; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round }
  .role { display: flex; align-items: center; justify-content: center; gap: 0.3em; white-space: nowrap }

  header { display: flex; align-items: baseline }
  h1 { flex: 1 }
  .page-number { width: ${PAGE_NUMBER_WIDTH}pt; font-size: 14pt; text-align: right; white-space: nowrap }
  .dateline { display: flex; align-items: baseline; gap: 10pt; height: ${DATELINE_HEIGHT}pt; padding-top: 4pt; font-size: 13pt; white-space: nowrap }
  .dateline small { margin-left: auto; font-size: 10pt }

  table { width: 100%; table-layout: fixed; border-collapse: collapse }
  thead th { height: ${HEADINGS_HEIGHT}pt; background: ${INK}; color: white; font-size: 14pt }
  thead b { display: block; width: ${TURN_NUMBER_WIDTH}pt; font-size: 10pt; white-space: nowrap }
  th.first { border-left: ${RULE_WIDTH}pt solid white }
  tbody { border-bottom: ${RULE_WIDTH}pt solid ${RULE}; break-inside: avoid }
  tbody:nth-of-type(even) { background: ${TINT} }
  tbody:last-child { border-bottom-color: ${INK} }
  td { padding: 0 ${CELL_PADDING}pt; text-align: center }
  td.first { border-left: ${RULE_WIDTH}pt solid ${INK} }
  .turn { display: flex; align-items: center; padding-right: ${CELL_PADDING}pt; text-align: left }
  .turn b { flex: none; width: ${TURN_NUMBER_WIDTH}pt; font-size: 18pt; text-align: center }
  .turn div { font-weight: 400 }
  .gap { padding: 3.5pt; border: 1pt dashed; border-radius: 3pt; background: white; color: ${MUTED}; font-size: 9pt; text-align: left }

  .legend { display: flex; align-items: center; gap: 14pt; height: ${HEADINGS_HEIGHT}pt; padding: 0 8pt; background: ${INK}; color: white }
  h2 { flex: 1; font-size: 14pt }
  h3 { padding: 0 ${CELL_PADDING}pt; background: ${TINT}; font-size: 10pt; line-height: ${GRADE_HEIGHT}pt }
  .columns { display: flex; justify-content: space-between }
  .column { width: ${COLUMN_WIDTH}pt }
  .member { display: flex; align-items: center; border-bottom: ${RULE_WIDTH}pt solid ${RULE}; break-inside: avoid }
  .name { padding: 0 ${CELL_PADDING}pt }
  .turns { display: flex; flex: 1; flex-wrap: wrap }
  .turns span { display: flex; align-items: center; gap: 1.5pt; height: ${PLACEMENT_HEIGHT}pt; font-size: 13pt; white-space: nowrap }
  .turns svg { width: 11pt; height: 11pt }
</style>`;
