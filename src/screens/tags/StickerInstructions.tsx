import Nfc from 'lucide-react-native/icons/nfc';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IssuedTagCode, Item } from '@/api/types';
import { Card, IconTile, Rings, Section, StepList, Text } from '@/components/ui';
import { spacing } from '@/theme';
import { formatShortAddress } from '@/utils/tagChoice';

import { ItemPill } from './ItemPill';

const ICON_TILE_SIZE = 88;
const RINGS_SIZE = 208;
const STEPS = ['prepare', 'hold', 'wait'] as const;
/** Below this window height the image would push the steps off the screen. */
const MIN_HEIGHT_FOR_IMAGE = 740;

export function StickerInstructions({ item, tag }: { item: Item; tag: IssuedTagCode }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <>
      <View style={styles.image}>
        {height >= MIN_HEIGHT_FOR_IMAGE && (
          <Rings size={RINGS_SIZE}>
            <IconTile icon={Nfc} tone="primary" size={ICON_TILE_SIZE} isRound />
          </Rings>
        )}
        <ItemPill item={item} />
      </View>
      <Card isPadded>
        <StepList steps={STEPS.map((step) => t(`tags.sticker.steps.${step}`))} />
      </Card>
      <Section title={t('tags.sticker.address')}>
        <Card isPadded>
          <Text variant="label" color="link" selectable>
            {formatShortAddress(tag.url)}
          </Text>
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  image: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
