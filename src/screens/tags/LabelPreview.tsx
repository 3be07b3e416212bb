import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { IssuedTagCode } from '@/api/types';
import { TagCodeBadge } from '@/components/shared/TagCodeBadge';
import { Card, Gradient, Illustration, Perforation, Text } from '@/components/ui';
import { gradients, radii, spacing } from '@/theme';

import { buildQrCodeSvg } from './qrCode';
import { formatShortAddress } from './tagChoice';

const MAX_QR_CODE_SIZE = 216;

export function LabelPreview({ tag }: { tag: IssuedTagCode }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const qrCodeSvg = useMemo(() => buildQrCodeSvg(tag.url), [tag.url]);
  const qrCodeSize = Math.min(MAX_QR_CODE_SIZE, height * 0.28);
  const address = formatShortAddress(tag.url);

  return (
    <Card>
      <View style={styles.header}>
        <Gradient colors={gradients.pass} direction="horizontal" />
        <Illustration name="logo-inverse" size={36} />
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
        <Text variant="small" color="secondaryText" align="center" selectable>
          {address}
        </Text>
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
  stub: { alignItems: 'center', gap: spacing.s, padding: spacing.l, paddingTop: spacing.xxs },
});
