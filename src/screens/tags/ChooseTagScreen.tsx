import { useTagPrompts } from '@/hooks/useTagPrompts';
import type { RootScreenProps } from '@/navigation/routes';
import type { IdentifiedTag } from '@/utils/tagChoice';

import { TagEntry } from './TagEntry';

/** Returns a tag to the item form, which links it when the item is saved. */
export function ChooseTagScreen({ route, navigation }: RootScreenProps<'ChooseTag'>) {
  const { itemId, draft } = route.params;
  const { confirmLink } = useTagPrompts(itemId);

  async function returnIdentifiedTag(tag: IdentifiedTag) {
    if (!(await confirmLink(tag.tagCode)) || !navigation.isFocused()) return;
    navigation.popTo('ItemForm', { tagChoice: tag }, { merge: true });
  }

  return (
    <TagEntry
      item={draft}
      onSubmit={returnIdentifiedTag}
      onMakeTag={() => navigation.popTo('ItemForm', { tagChoice: 'makeOwnTag' }, { merge: true })}
    />
  );
}
