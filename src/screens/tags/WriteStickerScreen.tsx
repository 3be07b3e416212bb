import { useTranslation } from 'react-i18next';

import { ItemGate } from '@/components/shared/ItemGate';
import type { RootScreenProps } from '@/navigation/routes';

import { LinkedTagGate } from './LinkedTagGate';
import { StickerWriter } from './StickerWriter';

/** Writes `issuedTag` and then links it or, without one, writes the item's current code. */
export function WriteStickerScreen({ route }: RootScreenProps<'WriteSticker'>) {
  const { t } = useTranslation();
  const { itemId, issuedTag, shouldOverwrite = false } = route.params;
  return (
    <ItemGate itemId={itemId}>
      {(item) =>
        issuedTag ? (
          <StickerWriter item={item} tag={issuedTag} shouldOverwrite={shouldOverwrite} />
        ) : (
          <LinkedTagGate item={item} title={t('tags.sticker.title')}>
            {(tag) => <StickerWriter item={item} tag={tag} shouldOverwrite={shouldOverwrite} />}
          </LinkedTagGate>
        )
      }
    </ItemGate>
  );
}
