import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PrintedPage } from './device';

const A4_POINTS = { width: 595, height: 842 };

/** If the web view that draws the page dies, expo-print never answers. */
const GIVE_UP_MILLISECONDS = 30_000;

export async function renderPdf({ html, margin }: PrintedPage): Promise<File> {
  const rendering = printToFileAsync({
    html,
    ...A4_POINTS,
    // For iOS. Android takes its margins from the page's `@page` rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // For Android, which would apply the phone's text size and overflow the pages.
    textZoom: 100,
  });
  const { uri } = await withTimeLimit(rendering);
  return new File(uri);
}

function withTimeLimit<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The PDF took too long')),
      GIVE_UP_MILLISECONDS,
    );
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
