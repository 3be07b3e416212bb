import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showToast } from '@/components/shared/toasts';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useRunAction } from '@/hooks/useRunAction';
import { useTagPrompts, type NextTagStep } from '@/hooks/useTagPrompts';
import { useUnsavedChangesPrompt } from '@/hooks/useUnsavedChangesPrompt';
import type { RootScreenProps } from '@/navigation/routes';
import { useActions, useItem } from '@/store';
import { playOutcomeHaptic } from '@/utils/haptics';
import type { IdentifiedTag } from '@/utils/tagChoice';

import {
  createItemSchema,
  getItemFormValues,
  pickDirtyValues,
  type ValidItemValues,
} from './itemSchemas';

/** The state of the item form, and the save that stores its fields, photo and tag in that order. */
export function useItemForm({ route, navigation }: RootScreenProps<'ItemForm'>) {
  const { t } = useTranslation();
  const actions = useActions();
  const runAction = useRunAction();
  const getErrorMessage = useErrorMessage();
  const tagChoice = route.params?.tagChoice;
  // Set once a new item is stored, so that saving again after a rejected tag makes no duplicate.
  const [createdItemId, setCreatedItemId] = useState<string>();
  const [rejection, setRejection] = useState<{ tag: IdentifiedTag; message: string }>();
  const item = useItem(route.params?.itemId ?? createdItemId);
  const { offerForeignUrlFix } = useTagPrompts(item?.id);

  const { control, handleSubmit, getValues, reset, formState } = useForm({
    resolver: zodResolver(createItemSchema(t)),
    defaultValues: getItemFormValues(item),
  });
  const { isDirty, dirtyFields, isSubmitting } = formState;
  const tagError = rejection?.tag === tagChoice ? rejection?.message : undefined;
  const hasUnsavedTag = tagChoice !== undefined && !tagError && !isSubmitting;
  const disablePrompt = useUnsavedChangesPrompt(isDirty || hasUnsavedTag);

  async function storeFields({ photo, ...fields }: ValidItemValues): Promise<string> {
    const itemId = item?.id ?? (await actions.createItem(fields));
    if (item) await actions.updateItem(itemId, pickDirtyValues(fields, dirtyFields));
    else setCreatedItemId(itemId);
    if (dirtyFields.photo) {
      await (photo ? actions.setPhoto(itemId, photo) : actions.removePhoto(itemId));
    }
    reset(getValues());
    return itemId;
  }

  function showItem(itemId: string, nextStep: NextTagStep | null) {
    if (!navigation.isFocused()) return;
    disablePrompt();
    navigation.popTo('ItemDetail', { itemId });
    if (nextStep) navigation.push(...nextStep);
    else playOutcomeHaptic('success');
  }

  async function saveItem(values: ValidItemValues) {
    Keyboard.dismiss();
    const itemId = await storeFields(values);
    if (!tagChoice) return showItem(itemId, null);
    if (tagChoice === 'makeOwnTag') return showItem(itemId, ['MakeTag', { itemId }]);
    try {
      await actions.linkTag(itemId, tagChoice.tagCode);
    } catch (error) {
      const message = getErrorMessage(error);
      playOutcomeHaptic('error');
      // The user closed the form while the server was responding.
      if (!navigation.isFocused()) showToast('error', message);
      return setRejection({ tag: tagChoice, message });
    }
    showItem(itemId, await offerForeignUrlFix(itemId, tagChoice));
  }

  return {
    control,
    item,
    tagChoice,
    tagError,
    isSubmitting,
    submitForm: handleSubmit((values) => runAction(saveItem(values))),
    openTagScreen() {
      const { name, type, colour } = getValues();
      const draft = { name: name.trim(), type, colour, photoId: null };
      navigation.navigate('ChooseTag', { itemId: item?.id, draft });
    },
    clearTagChoice: () => navigation.setParams({ tagChoice: undefined }),
  };
}
