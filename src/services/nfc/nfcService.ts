export type NfcAvailability = 'available' | 'disabled' | 'unsupported';

/** Ways in which any NFC session can end before its work is done. */
export type NfcSessionFailure = {
  outcome: 'cancelled' | 'timeout' | 'disabled' | 'unsupported' | 'connectionFailed';
};

export type NfcReadResult =
  | { outcome: 'read'; url: string; isWritable: boolean }
  /** The tag has no NDEF message, or no URL record in it. */
  | { outcome: 'noUrl' }
  | NfcSessionFailure;

export type NfcWriteResult =
  | { outcome: 'written' }
  /** The tag holds another URL and `shouldOverwrite` is false. Nothing was written. */
  | { outcome: 'notBlank'; url: string }
  | { outcome: 'readOnly' | 'tooSmall' | 'notFormattable' | 'readBackMismatch' }
  | NfcSessionFailure;

export type NfcLockResult =
  { outcome: 'locked' | 'urlMismatch' | 'lockFailed' } | NfcSessionFailure;

export interface NfcSessionOptions {
  /** Localised text of the system's scan sheet on iOS. Android shows no system UI. */
  prompt: string;
}

/** Each operation is one session with one tag. Failures are outcomes; nothing rejects. */
export interface NfcService {
  /** Opens the system's NFC switch. Only Android can report `disabled`. */
  openSettings(): Promise<void>;
  /** Reads the tag's first URL record. */
  readUrl(options: NfcSessionOptions): Promise<NfcReadResult>;
  /** Formats the tag if necessary, writes `url` and reads it back. */
  writeUrl(
    options: NfcSessionOptions & { url: string; shouldOverwrite: boolean },
  ): Promise<NfcWriteResult>;
  /** Makes the tag permanently read-only, provided that it holds `expectedUrl`. */
  lockTag(options: NfcSessionOptions & { expectedUrl: string }): Promise<NfcLockResult>;
  /** Ends the pending operation, if any, with `cancelled`. */
  cancelSession(): Promise<void>;
}
