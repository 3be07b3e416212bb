import { useState } from 'react';

import { configuration } from '../configuration';
import type { PanelProps, SimulatedTag } from '../device/types';

export function NfcPanel({ state, controls }: PanelProps) {
  const [tagCode, setTagCode] = useState('AAA-4M8X');
  const url = `${configuration.apiUrl}/t/${tagCode}`;
  const tags: Record<string, SimulatedTag | null> = {
    'Revoir tag': { url },
    'Read-only tag': { url, isReadOnly: true },
    'Other service': { url: `https://tags.example/t/${tagCode}` },
    'Unrelated tag': { url: 'https://cafe.example/menu' },
    'Blank tag': { url: null },
    'Too small': { url: null, defect: 'tooSmall' },
    'Same tag again': state.lastTag,
  };

  return (
    <section>
      <h2>NFC</h2>
      <p>
        {state.isNfcSessionOpen
          ? 'The app is waiting for a tag.'
          : 'Start a scan in the app, then present a tag.'}
      </p>
      <label>
        Tag code
        <input value={tagCode} onChange={(event) => setTagCode(event.target.value)} />
      </label>
      <div className="preview-buttons">
        {Object.entries(tags).map(([label, tag]) => (
          <button
            key={label}
            type="button"
            disabled={!state.isNfcSessionOpen || !tag}
            onClick={() => tag && controls.presentTag(tag)}
          >
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}
