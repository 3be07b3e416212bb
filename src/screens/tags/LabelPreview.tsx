import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { IssuedTagCode } from '@/api/types';
import { TagCodeBadge } from '@/components/shared/TagCodeBadge';
import { Card, Gradient, Icon, Illustration, Perforation, Text, Touchable } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { gradients, iconSizes, radii, spacing } from '@/theme';
import { formatShortAddress } from '@/utils/tagChoice';

import { buildQrCodeSvg } from './qrCode';

const LOGO_SIZE = 36;
const MAX_QR_CODE_SIZE = 216;

export function LabelPreview({ tag }: { tag: IssuedTagCode }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { height } = useWindowDimensions();
  const qrCodeSvg = useMemo(() => buildQrCodeSvg(tag.url), [tag.url]);
  const qrCodeSize = Math.min(MAX_QR_CODE_SIZE, height * 0.28);
  const address = formatShortAddress(tag.url);

  return (
    <Card>
      <View style={styles.header}>
        <Gradient colors={gradients.pass} direction="horizontal" />
        <Illustration name="logo-inverse" size={LOGO_SIZE} />
        <View style={styles.headerTexts}>
          <Text variant="cardTitle" color="onPrimary">
            {t('tags.label.finderTitle')}
          </Text>
          <Text variant="small" color="onPrimary">
            {t('tags.label.finderMessage')}
          </Text>
        </View>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('tags.label.qrCode', { address })}
        style={styles.qrCode}
      >
        <SvgXml xml={qrCodeSvg} width={qrCodeSize} height={qrCodeSize} />
      </View>
      <Perforation />
      <View style={styles.stub}>
        <TagCodeBadge tagCode={tag.tagCode} />
        <Touchable
          accessibilityHint={t('tags.label.copyAddress')}
          onPress={() => runAction(setStringAsync(tag.url), t('tags.label.addressCopied'))}
          style={styles.address}
        >
          <Text variant="small" color="secondaryText" align="center" style={styles.addressText}>
            {address}
          </Text>
          <Icon icon={Copy} size={iconSizes.m} color="link" />
        </Touchable>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.m, padding: spacing.l },
  headerTexts: { flex: 1 },
  qrCode: {
    alignSelf: 'center',
    marginTop: spacing.l,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  stub: { alignItems: 'center', paddingHorizontal: spacing.l, paddingTop: spacing.xxs },
  address: { flexDirection: 'row', alignItems: 'center', gap: spacing.s, maxWidth: '100%' },
  addressText: { flexShrink: 1 },
});
