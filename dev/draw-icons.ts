// Draws the app's icons and splash into assets/: a taiko's head, painted with a mitsudomoe.
import { launchChromium } from './chromium';

const SIZE = 1024;
const INDIGO = '#1F2A56';
const PAPER = '#F7F1E3';
const AMBER = '#F4B942';

function around(count: number, shape: string): string {
  const turned = (index: number) => `<g transform="rotate(${(index * 360) / count})">${shape}</g>`;
  return Array.from({ length: count }, (_, index) => turned(index)).join('');
}

const TOMOE = `
  <circle cy="-30" r="22" />
  <path d="M-22 -30 C-22 -51 -2 -64.5 18 -58.3 A61 61 0 0 1 55.3 25.8 C63 -8 44 -44 14 -43 Z" />`;
const MITSUDOMOE = around(3, TOMOE);
const TACKS = around(18, '<circle cy="-88.5" r="4.2" />');

// Both have a radius of 100.
const DRUM = `
  <circle r="100" fill="${AMBER}" />
  <circle r="76" fill="${PAPER}" stroke="${INDIGO}" stroke-width="2.5" />
  <g fill="${INDIGO}">${TACKS}${MITSUDOMOE}</g>`;
const SILHOUETTE = `
  <mask id="rim"><circle r="100" fill="white" /><circle r="77" />${TACKS}</mask>
  <circle r="100" mask="url(#rim)" />${MITSUDOMOE}`;

/** `fill` is the drum's share of the width. Android's launchers may cut all but the middle 61%. */
const PICTURES = [
  { name: 'icon', art: DRUM, fill: 0.78, ground: INDIGO },
  { name: 'adaptive-icon', art: DRUM, fill: 0.5, ground: 'none' },
  { name: 'monochrome-icon', art: SILHOUETTE, fill: 0.5, ground: 'none' },
  { name: 'splash', art: DRUM, fill: 0.98, ground: 'none' },
];

async function drawIcons() {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const { name, art, fill, ground } of PICTURES) {
    await page.setContent(`
      <svg viewBox="-100 -100 200 200" style="position: fixed; inset: 0; background: ${ground}">
        <g transform="scale(${fill})">${art}</g>
      </svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: ground === 'none' });
  }
  await browser.close();
}

void drawIcons();
