/** At four bytes each and with our longest extension, this stays within a file system's 255. */
const MAX_CODE_POINTS = 60;

const FALLBACK = 'hayashi-rota';

/** What Windows or a phone refuses, and `#` and `%`, which change the meaning of a file's URL. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%]+/g;

/** Controls, halves of a character, and invisible marks, some of which reverse how a name reads. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cf}\p{Cs}]/gu;

/** Windows keeps these names for devices, whatever extension follows. */
const DEVICE_NAME = /^(con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³]) *(\.|$)/i;

/** A name, without extension, that both phones and Windows accept. Japanese is kept as typed. */
export function safeFileName(title: string): string {
  const visible = title.replace(/\s+/g, ' ').replace(INVISIBLE_CHARACTERS, '');
  const allowed = trimEnds(visible.replace(RESERVED_CHARACTERS, '-'));
  const name = trimEnds([...allowed].slice(0, MAX_CODE_POINTS).join(''));
  return DEVICE_NAME.test(name) ? `_${name}` : name || FALLBACK;
}

/** A leading dot hides a file, and Windows drops a trailing dot or space. */
function trimEnds(name: string): string {
  return name.replace(/^[ .-]+|[ .-]+$/g, '');
}
