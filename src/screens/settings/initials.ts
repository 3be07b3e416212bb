/** The first character of the first and last words of `name`, in upper case. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.normalize('NFC').trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}
