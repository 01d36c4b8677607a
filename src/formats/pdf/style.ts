import { LINE_HEIGHT } from './fit-text';
import { markup } from './markup';
import { COLUMN_WIDTH, GRADE_HEIGHT, NAME_WIDTH, PLACEMENTS_PER_LINE } from './name-layout';
import {
  CELL_PADDING,
  DATELINE_HEIGHT,
  HEADINGS_HEIGHT,
  MARGIN,
  PAGE_NUMBER_WIDTH,
  RULE_WIDTH,
  SHEET_WIDTH,
} from './paper';
import { ROLE_ICON_EMS } from './parts';
import { TURN_NUMBER_WIDTH } from './turn-grid';

// One ink and its tints, so that a monochrome copy loses nothing.
const INK = '#1A2040';
const MUTED = '#43475F';
const RULE = '#8E93A9';
const TINT = '#EEF0F6';

/**
 * Nothing that holds users' text has a fixed height or hides its overflow, so none is ever cut off.
 * The body needs its width: iOS lays a page out 7% too large, and then shrinks what is too wide to fit.
 */
export const STYLE = markup`<style>
  @page { size: A4; margin: ${MARGIN}pt }
  * { box-sizing: border-box; margin: 0; padding: 0 }
  body {
    width: ${SHEET_WIDTH}pt;
    color: ${INK};
    font: 700 11pt/${LINE_HEIGHT} Helvetica, Roboto, "Hiragino Sans", "Noto Sans CJK JP", sans-serif;
    word-break: keep-all;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  section + section { break-before: page }
  b { font-weight: inherit }
  small { color: ${MUTED}; font-size: 10pt; font-weight: 400 }
  svg { flex: none; fill: none; stroke: currentColor; stroke-width: 2 }
  path { stroke-linecap: round; stroke-linejoin: round }
  .role { display: flex; align-items: center; justify-content: center; white-space: nowrap }
  .role svg { width: ${ROLE_ICON_EMS}em; height: 1.3em; padding-right: 0.3em }

  header, .dateline { display: flex; align-items: baseline }
  h1, h2 { flex: 1 }
  .page-number { width: ${PAGE_NUMBER_WIDTH}pt; font-size: 14pt; text-align: right }
  .dateline { height: ${DATELINE_HEIGHT}pt; padding-top: 4pt; font-size: 14pt }
  .dateline small { margin-left: auto }

  table { width: 100%; table-layout: fixed; border-collapse: collapse }
  thead th { height: ${HEADINGS_HEIGHT}pt; background: ${INK}; color: white }
  thead b { display: block; width: ${TURN_NUMBER_WIDTH}pt; font-size: 10pt; white-space: nowrap }
  th + th, td { border-left: ${RULE_WIDTH}pt solid ${RULE} }
  tbody tr { border-bottom: ${RULE_WIDTH}pt solid ${INK}; break-inside: avoid }
  tbody tr:nth-child(even) { background: ${TINT} }
  .turn { display: flex; align-items: center }
  .turn b { flex: none; width: ${TURN_NUMBER_WIDTH}pt; font-size: 18pt }
  .turn div { padding-right: ${CELL_PADDING - RULE_WIDTH}pt; font-weight: 400; text-align: left }
  .line { display: flex; align-items: center; min-height: var(--line); text-align: center }
  .line p { width: var(--lane); padding: 0 ${CELL_PADDING}pt }
  .gap {
    display: block; padding: 2.5pt 4pt; font-size: 10pt; text-align: left;
    border: 1.5pt dashed; border-radius: 3pt; background: white;
  }

  .legend {
    display: flex; align-items: center; gap: 14pt; height: ${HEADINGS_HEIGHT}pt;
    padding: 0 8pt; background: ${INK}; color: white;
  }
  h2 { font-size: 14pt }
  h3 { background: ${TINT}; font-size: 10pt; line-height: ${GRADE_HEIGHT}pt }
  h3, .name { padding: 0 ${CELL_PADDING}pt }
  .columns { display: flex; justify-content: space-between }
  .column { width: ${COLUMN_WIDTH}pt }
  .member { display: flex; align-items: center; border-bottom: ${RULE_WIDTH}pt solid ${RULE} }
  .name { width: ${NAME_WIDTH}pt }
  .turns { display: flex; flex: 1; flex-wrap: wrap; white-space: nowrap }
  .turns div { width: ${100 / PLACEMENTS_PER_LINE}% }
  .turns b { display: flex; align-items: center; gap: 1pt; font-size: 13pt; line-height: 15pt }
  .turns small { display: block; font-size: 9pt; line-height: 9pt }
  .turns svg { width: 11pt; height: 11pt }
</style>`;
