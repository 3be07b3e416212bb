import type { ItemColour } from '@/api/types';

import { darkColors, lightColors } from './colors';

/** For illustrations, pins and swatches. These values lack the contrast for text. */
export const itemColors: Record<ItemColour, string> = {
  black: '#272d38',
  grey: '#8b95a5',
  white: '#f8fafc',
  beige: '#d2b48c',
  brown: '#92603a',
  red: '#d1453b',
  orange: '#f0802b',
  yellow: '#f2b71f',
  green: '#1f9d6b',
  blue: '#3577e8',
  purple: '#8659dd',
  pink: '#ec6fa9',
};

export function getItemColor(colour: ItemColour | null): string {
  return itemColors[colour ?? 'grey'];
}

/** The background on which an illustration in `colour` stays visible. */
export function getItemTileColor(colour: ItemColour | null, isDark: boolean): string {
  if (isDark) {
    return colour === 'black' ? '#aab3c0' : mixColors(getItemColor(colour), darkColors.page, 0.2);
  }
  return colour === 'white' ? '#cbd5e1' : mixColors(getItemColor(colour), lightColors.card, 0.14);
}

function mixColors(foreground: string, background: string, opacity: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (hexColor: string) => parseInt(hexColor.slice(offset, offset + 2), 16);
    return Math.round(readChannel(foreground) * opacity + readChannel(background) * (1 - opacity));
  });
  return `rgb(${channels.join(', ')})`;
}
