import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { confirm } from '@/src/utils/confirm';
import { guardUnload } from '@/src/utils/unload-guard';

/** Asks before any way out of the screen, the back gesture and button included, loses typing. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  useEffect(() => (hasUnsavedInput ? guardUnload() : undefined), [hasUnsavedInput]);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const discard = await confirm({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (discard) navigation.dispatch(data.action);
  });
}
