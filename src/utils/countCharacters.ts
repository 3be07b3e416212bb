/** Counts as the server's text limits do: Unicode code points, with a line break as one. */
export function countCharacters(text: string): number {
  return Array.from(text.replace(/\r\n/g, '\n')).length;
}
