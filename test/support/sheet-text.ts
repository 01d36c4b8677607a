/** The runs of text that a reader sees on each page of a sheet. */
export function textOnPages(html: string): string[][] {
  const [, ...pages] = html.split('<section>');
  return pages.map((page) =>
    page
      .split(/<[^>]*>/)
      .map((text) => text.trim().replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code)))
      .filter(Boolean),
  );
}
