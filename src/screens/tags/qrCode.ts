import { encode } from 'uqr';

/** The margin that the QR specification requires around the symbol, in modules. */
const QUIET_ZONE_SIZE = 4;

/** A black-on-white SVG. Level Q still decodes when a quarter of the label is scuffed. */
export function buildQrCodeSvg(url: string): string {
  const { data, size } = encode(url, { ecc: 'Q', border: QUIET_ZONE_SIZE });
  // One path, because separate rectangles show seams at fractional sizes.
  const path = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}"><rect width="${size}" height="${size}" fill="white"/><path d="${path}" fill="black"/></svg>`;
}
