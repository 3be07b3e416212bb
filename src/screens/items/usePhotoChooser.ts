import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/shared/dialogs/DialogProvider';
import { useAdapters } from '@/services/AdaptersContext';
import type { PhotoSource } from '@/services/photos/photoPicker';

type PhotoFailure = `${PhotoSource}Denied` | 'notAnImage';

/** Asks for a photo's source and opens it. `onChange` gets the picked URI, or null on removal. */
export function usePhotoChooser(hasPhoto: boolean, onChange: (pickedUri: string | null) => void) {
  const { t } = useTranslation();
  const { photoPicker } = useAdapters();
  const { requestChoice } = useDialogs();
  const [failure, setFailure] = useState<PhotoFailure | null>(null);

  async function choosePhoto() {
    const removal = { label: t('items.photo.remove'), icon: Trash2, isDestructive: true };
    const choice = await requestChoice<PhotoSource | 'remove'>({
      title: t('items.photo.label'),
      message: t('items.photo.privacy'),
      options: [
        { value: 'camera', label: t('items.photo.camera'), icon: Camera },
        { value: 'library', label: t('items.photo.library'), icon: Images },
        ...(hasPhoto ? [{ value: 'remove' as const, ...removal }] : []),
      ],
    });
    if (!choice) return;
    setFailure(null);
    if (choice === 'remove') return onChange(null);

    const result = await photoPicker.pickPhoto(choice);
    if (result.outcome === 'picked') onChange(result.uri);
    if (result.outcome === 'permissionDenied') setFailure(`${choice}Denied`);
    if (result.outcome === 'notAnImage') setFailure('notAnImage');
  }

  return { choosePhoto, failure };
}
