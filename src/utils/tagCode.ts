import { normalizeCode } from './normalizeCode';

/** Returns the canonical `AAA-7K2Q` form of a typed code, or null when it is not a tag code. */
export function parseTagCode(input: string): string | null {
  const suffix = /^AAA([A-Z0-9]{4,8})$/.exec(normalizeCode(input))?.[1];
  return suffix ? `AAA-${suffix}` : null;
}

export interface TagUrl {
  tagCode: string;
  /** Lower case and without a default port, for comparison with the service's own origin. */
  origin: string;
}

/** Reads a URL whose last path segment is a tag code. Returns null for any other text. */
export function parseTagUrl(input: string): TagUrl | null {
  const url = parseHttpUrl(input);
  const tagCode = parseTagCode(url?.pathname.split('/').filter(Boolean).at(-1) ?? '');
  return url && tagCode ? { tagCode, origin: url.origin } : null;
}

export function buildTagUrl(publicUrl: string, tagCode: string): string {
  return `${new URL(publicUrl).origin}/t/${tagCode}`;
}

function parseHttpUrl(input: string): URL | null {
  try {
    const url = new URL(input.trim());
    return url.protocol === 'https:' || url.protocol === 'http:' ? url : null;
  } catch {
    return null;
  }
}
