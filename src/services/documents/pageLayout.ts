/** A4, in points. */
export const PAGE_SIZE = { width: 595, height: 842 };
export const PAGE_MARGIN_PT = 36;

/** Android and browsers take the page margins from CSS; iOS takes them as a print option. */
export function addPageRule(html: string): string {
  return `${html}<style>@page { size: A4; margin: ${PAGE_MARGIN_PT}pt; }</style>`;
}
