import Keyboard from 'lucide-react-native/icons/keyboard';
import Nfc from 'lucide-react-native/icons/nfc';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, RowGroup } from '@/components/ui';
import { sizes } from '@/theme';
import type { IdentifiedTag, ItemSummary } from '@/utils/tagChoice';

import { TagCodeForm } from './TagCodeForm';
import { TagScanner } from './TagScanner';

interface TagEntryProps {
  item: ItemSummary;
  /** Rejects with the server's rejection. */
  onSubmit: (tag: IdentifiedTag) => Promise<void>;
  onMakeTag: () => void;
}

/** Identifies a tag by NFC, or by its typed code. */
export function TagEntry({ item, onSubmit, onMakeTag }: TagEntryProps) {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const EntryMethod = isTyping ? TagCodeForm : TagScanner;
  return (
    <EntryMethod item={item} onSubmit={onSubmit}>
      <RowGroup leadingSize={sizes.rowTile}>
        <Row
          title={t(isTyping ? 'tags.link.scanTag' : 'tags.link.typeCode')}
          subtitle={t(isTyping ? 'tags.link.scanTagHint' : 'tags.link.typeCodeHint')}
          leading={<IconTile icon={isTyping ? Nfc : Keyboard} size={sizes.rowTile} />}
          onPress={() => setIsTyping(!isTyping)}
        />
        <Row
          title={t('tags.link.makeTag')}
          subtitle={t('tags.link.makeTagHint')}
          leading={<IconTile icon={QrCode} tone="purple" size={sizes.rowTile} />}
          onPress={onMakeTag}
        />
      </RowGroup>
    </EntryMethod>
  );
}
