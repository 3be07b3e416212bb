import { useTranslation } from 'react-i18next';

import { ItemGate } from '@/components/shared/ItemGate';
import { showToast } from '@/components/shared/toasts';
import { useTagPrompts } from '@/hooks/useTagPrompts';
import type { RootScreenProps } from '@/navigation/routes';
import { useActions } from '@/store';
import type { IdentifiedTag } from '@/utils/tagChoice';

import { TagEntry } from './TagEntry';

/** Links a tag to a saved item at once. */
export function LinkTagScreen({ route, navigation }: RootScreenProps<'LinkTag'>) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const { linkTag } = useActions();
  const { confirmLink, offerForeignUrlFix } = useTagPrompts(itemId);

  async function linkIdentifiedTag(tag: IdentifiedTag) {
    if (!(await confirmLink(tag.tagCode))) return;
    const outcome = await linkTag(itemId, tag.tagCode);
    const nextStep = await offerForeignUrlFix(itemId, tag);
    if (!tag.foreignUrl) showToast('success', t(`tags.link.${outcome}`));
    if (!navigation.isFocused()) return;
    if (nextStep) navigation.replace(...nextStep);
    else navigation.goBack();
  }

  return (
    <ItemGate itemId={itemId}>
      {(item) => (
        <TagEntry
          item={item}
          onSubmit={linkIdentifiedTag}
          onMakeTag={() => navigation.replace('MakeTag', { itemId })}
        />
      )}
    </ItemGate>
  );
}
