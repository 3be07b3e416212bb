import { apiUrl } from './environment';
import { createClientHeaders } from './randomValues';

export const CDG_AIRPORT = { lat: 49.0047, lng: 2.571, accuracyM: 25 };
export const CENTRAL_PARIS = { lat: 48.8443, lng: 2.3744, accuracyM: 40 };

export const getTagUrl = (tagCode: string) => `${apiUrl}/t/${tagCode}`;

type FinderForm = Partial<typeof CDG_AIRPORT & { message: string; preset: string }>;

export async function postFinderForm(conversationUrl: string, form: FinderForm): Promise<void> {
  const response = await fetch(conversationUrl, {
    method: 'POST',
    headers: createClientHeaders(),
    body: new URLSearchParams(Object.entries(form).map(([name, value]) => [name, String(value)])),
  });
  if (!response.ok) throw new Error(`POST ${conversationUrl} returned ${response.status}`);
}

/** Scans the tag as a new finder, without a browser. Returns the conversation's URL. */
export async function recordScan(tagCode: string, form?: FinderForm): Promise<string> {
  const response = await fetch(getTagUrl(tagCode), { headers: createClientHeaders() });
  const conversationPath = (await response.text()).match(/action="?(\/s\/[\w.~-]+)/)?.[1];
  if (!conversationPath) {
    throw new Error(`GET /t/${tagCode} returned ${response.status} without a scan form`);
  }
  const conversationUrl = apiUrl + conversationPath;
  if (form) await postFinderForm(conversationUrl, form);
  return conversationUrl;
}
