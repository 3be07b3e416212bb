import { createContext, use, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';

import { playOutcomeHaptic } from '@/utils/haptics';

import { DialogSheet, type DialogContent, type DialogOption } from './DialogSheet';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Choice<Value> {
  title: string;
  message?: string;
  options: (DialogOption & { value: Value })[];
}

interface Dialogs {
  /** Resolves to false when the user cancels. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  /** Resolves to null when the user cancels. */
  requestChoice: <Value>(choice: Choice<Value>) => Promise<Value | null>;
}

const DialogContext = createContext<Dialogs | null>(null);

export function DialogProvider({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<DialogContent | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const resolveDialog = useRef<(optionIndex: number | null) => void>(null);
  const selectedIndex = useRef<number | null>(null);

  const dialogs = useMemo<Dialogs>(() => {
    function openDialog(newContent: DialogContent): Promise<number | null> {
      resolveDialog.current?.(null);
      selectedIndex.current = null;
      Keyboard.dismiss();
      setContent(newContent);
      setIsVisible(true);
      return new Promise((resolve) => {
        resolveDialog.current = resolve;
      });
    }
    return {
      async requestConfirmation({ confirmLabel, isDestructive, ...texts }) {
        if (isDestructive) playOutcomeHaptic('warning');
        const options = [{ label: confirmLabel, isDestructive }];
        return (await openDialog({ ...texts, options, layout: 'buttons' })) === 0;
      },
      async requestChoice(choice) {
        const optionIndex = await openDialog({ ...choice, layout: 'rows' });
        return optionIndex === null ? null : (choice.options[optionIndex]?.value ?? null);
      },
    };
  }, []);

  const resolveSelection = () => resolveDialog.current?.(selectedIndex.current);

  // iOS cannot present a picker or a share sheet until the modal is gone, so the promise resolves
  // in `onDismiss`. Android has neither that restriction nor that event.
  function closeDialog(optionIndex: number | null) {
    selectedIndex.current = optionIndex;
    setIsVisible(false);
    if (Platform.OS === 'android') resolveSelection();
  }

  return (
    <DialogContext value={dialogs}>
      {children}
      <Modal
        aria-label={content?.title}
        visible={isVisible}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        animationType="fade"
        onRequestClose={() => closeDialog(null)}
        onDismiss={resolveSelection}
      >
        {content && <DialogSheet content={content} onClose={closeDialog} />}
      </Modal>
    </DialogContext>
  );
}

export function useDialogs(): Dialogs {
  const dialogs = use(DialogContext);
  if (!dialogs) throw new Error('useDialogs requires a DialogProvider ancestor');
  return dialogs;
}
