import type { IncomingFile, ShareOutcome } from '../../src/device/device';
import { element } from './browser-element';

export function chooseFile(): Promise<IncomingFile | null> {
  return new Promise((resolve) => {
    const input = element('input', { type: 'file', oncancel: () => resolve(null) });
    input.onchange = () => {
      const file = input.files?.item(0) ?? null;
      resolve(
        file && { size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) },
      );
    };
    input.click();
  });
}

export async function download(name: string, text: string): Promise<ShareOutcome> {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/octet-stream' }));
  element('a', { href, download: name }).click();
  return 'shown';
}

export async function print(html: string): Promise<ShareOutcome> {
  document.getElementById('printed-page')?.remove();
  const frame = element('iframe', { id: 'printed-page', hidden: true, srcdoc: html });
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
  return 'shown';
}
