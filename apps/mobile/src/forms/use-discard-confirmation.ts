import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useServices } from '../services/services-context';

/**
 * Asks before Cancel, a swipe or Android's back button closes a form that holds typed text. Call
 * the returned function before closing the form after a save.
 */
export function useDiscardConfirmation(isDirty: boolean): () => void {
  const { dialogs } = useServices();
  const [isClosing, setIsClosing] = useState(false);

  async function confirmDiscard(repeatNavigation: () => void): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Discard what you typed?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsClosing(true);
    repeatNavigation();
  }

  const disablePrevention = usePreventRemove(
    isDirty && !isClosing,
    ({ repeat }) => void confirmDiscard(repeat),
  );

  return function allowClosing() {
    setIsClosing(true);
    disablePrevention();
  };
}
