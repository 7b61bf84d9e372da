import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useDiscardConfirmation } from './use-discard-confirmation';

type SetFieldCount = (update: (fieldCount: number) => number) => void;

const UnsavedFieldCountContext = createContext<SetFieldCount | null>(null);

/** Asks before its screen closes while a field inside it holds text that cannot be saved. */
export function UnsavedTextGuard({ children }: { children: ReactNode }): ReactNode {
  const [unsavedFieldCount, setUnsavedFieldCount] = useState(0);
  useDiscardConfirmation(unsavedFieldCount > 0);
  return (
    <UnsavedFieldCountContext value={setUnsavedFieldCount}>{children}</UnsavedFieldCountContext>
  );
}

export function useUnsavedTextGuard(hasUnsavedText: boolean): void {
  const setUnsavedFieldCount = use(UnsavedFieldCountContext);
  if (!setUnsavedFieldCount) throw new Error('useUnsavedTextGuard requires an UnsavedTextGuard');
  useEffect(() => {
    if (!hasUnsavedText) return;
    setUnsavedFieldCount((fieldCount) => fieldCount + 1);
    return () => setUnsavedFieldCount((fieldCount) => fieldCount - 1);
  }, [hasUnsavedText, setUnsavedFieldCount]);
}
