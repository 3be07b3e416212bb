import Nfc from 'lucide-react-native/icons/nfc';
import QrCode from 'lucide-react-native/icons/qr-code';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconButton, IconTile, Row } from '@/components/ui';
import { sizes, spacing } from '@/theme';
import type { TagChoice } from '@/utils/tagChoice';

interface TagFieldProps {
  linkedTagCode: string | null | undefined;
  tagChoice: TagChoice | undefined;
  isRejected: boolean;
  onPress: () => void;
  onClear: () => void;
}

/** The item's current tag, or the one that replaces it when the form is saved. */
export function TagField({
  linkedTagCode,
  tagChoice,
  isRejected,
  onPress,
  onClear,
}: TagFieldProps) {
  const { t } = useTranslation();

  function describeTag() {
    if (tagChoice === 'makeOwnTag') {
      const title = t('items.tagField.ownTag');
      return { title, hint: 'ownTagNext', icon: QrCode, tone: 'purple' } as const;
    }
    const title = tagChoice?.tagCode ?? linkedTagCode ?? t('tags.link.title');
    if (isRejected)
      return { title, hint: 'rejected', icon: TriangleAlert, tone: 'danger' } as const;
    if (tagChoice) return { title, hint: 'linksOnSave', icon: Nfc, tone: 'primary' } as const;
    if (linkedTagCode) return { title, hint: 'linked', icon: Nfc, tone: 'success' } as const;
    return { title, hint: 'scanOrType', icon: Nfc, tone: 'info' } as const;
  }

  const { title, hint, icon, tone } = describeTag();
  return (
    <Card style={styles.card}>
      <Row
        title={title}
        subtitle={t(`items.tagField.${hint}`)}
        leading={<IconTile icon={icon} tone={tone} size={sizes.rowTile} />}
        trailing={tagChoice ? null : undefined}
        style={styles.row}
        onPress={onPress}
      />
      {tagChoice && (
        <IconButton
          icon={X}
          label={t('items.tagField.remove')}
          color="secondaryText"
          style={styles.clearButton}
          onPress={onClear}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  clearButton: { marginEnd: spacing.xs },
});
