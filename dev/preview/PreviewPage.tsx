import { useEffect, useRef, useState } from 'react';

import { configuration } from '../configuration';
import { DEVICE_CHANGE_EVENT, type PanelProps } from '../device/types';
import sampleAccount from '../sampleAccount.json';
import { ActivityPanel } from './ActivityPanel';
import { NfcPanel } from './NfcPanel';
import { SettingsPanel } from './SettingsPanel';
import './previewPage.css';

const finderUrl = `${configuration.apiUrl}/t/${sampleAccount.tagCode}`;

/** The phone in its frame, with the controls beside it. */
export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [panelProps, setPanelProps] = useState<PanelProps>();
  useEffect(() => {
    function readDevice() {
      const controls = frameRef.current?.contentWindow?.revoirPreview;
      setPanelProps(controls && { controls, state: controls.getState() });
    }
    window.addEventListener(DEVICE_CHANGE_EVENT, readDevice);
    return () => window.removeEventListener(DEVICE_CHANGE_EVENT, readDevice);
  }, []);

  return (
    <main className="preview-page">
      <iframe ref={frameRef} className="preview-phone" title="Revoir" src={location.href} />
      <aside className="preview-panels">
        <header>
          <h1>Revoir preview</h1>
          <p>
            Sign in as <code>{sampleAccount.email}</code> with <code>{sampleAccount.password}</code>
            . Then{' '}
            <a href={finderUrl} target="_blank" rel="noreferrer">
              tap a tag as its finder
            </a>
            .
          </p>
        </header>
        {panelProps && (
          <>
            <NfcPanel {...panelProps} />
            <SettingsPanel {...panelProps} />
            <ActivityPanel {...panelProps} />
          </>
        )}
      </aside>
    </main>
  );
}
