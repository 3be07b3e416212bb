import { useState, type ReactNode } from 'react';

import { configuration } from '../configuration';
import type { PanelProps, SimulatedNotification } from '../device/types';
import { fetchSentMail, type SentMail } from '../outbox';
import { usePolling } from './usePolling';

const VISIBLE_ENTRY_COUNT = 3;

function LatestEntries({ title, entries }: { title: string; entries: ReactNode[] }) {
  return (
    <section>
      <h2>{title}</h2>
      {entries.length === 0 && <p>None yet.</p>}
      <ul>
        {entries
          .map((entry, index) => <li key={index}>{entry}</li>)
          .slice(-VISIBLE_ENTRY_COUNT)
          .reverse()}
      </ul>
    </section>
  );
}

export function ActivityPanel({ state, controls }: PanelProps) {
  const [mail, setMail] = useState<SentMail[]>([]);
  usePolling(async () => setMail(await fetchSentMail(configuration.apiUrl)));

  const renderNotification = (notification: SimulatedNotification) => (
    <button type="button" onClick={() => controls.tapNotification(notification)}>
      <strong>{notification.title}</strong> {notification.body}
    </button>
  );
  const renderMail = ({ to, subject, body }: SentMail) => (
    <details>
      <summary>
        <strong>{subject}</strong> to {to}
      </summary>
      {body}
    </details>
  );
  const renderDocument = ({ uri, fileName }: { uri: string; fileName: string }) => (
    <a href={uri} target="_blank" rel="noreferrer">
      {fileName}
    </a>
  );

  return (
    <>
      <LatestEntries title="Pushes" entries={state.deliveredPushes.map(renderNotification)} />
      <LatestEntries title="Mail" entries={mail.map(renderMail)} />
      <LatestEntries
        title="Scheduled reminders"
        entries={state.reminders.map(renderNotification)}
      />
      <LatestEntries
        title="Files and system calls"
        entries={[
          ...state.documents.map(renderDocument),
          ...state.systemEvents.map(({ type, detail }) => `${type} ${detail ?? ''}`),
        ]}
      />
    </>
  );
}
