/** What the dev server's push and mail fakes have sent, oldest first. */

export interface SentPush {
  token: string;
  title: string;
  body: string | null;
  isHighPriority: boolean;
  scanId: string;
  itemId: string;
}

export interface SentMail {
  to: string;
  subject: string;
  body: string;
}

async function fetchJson<Body>(url: string): Promise<Body> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  return (await response.json()) as Body;
}

export const fetchSentPushes = (apiUrl: string) => fetchJson<SentPush[]>(`${apiUrl}/dev/pushes`);
export const fetchSentMail = (apiUrl: string) => fetchJson<SentMail[]>(`${apiUrl}/dev/mail`);
