import type { ItemPage } from '@planner/client/queries/item-page';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useDiscardConfirmation } from './use-discard-confirmation';
import { useTypedTextKeeper } from './use-typed-text-keeper';

interface Guard {
  page: ItemPage;
  setUnsavedFieldCount(update: (fieldCount: number) => number): void;
}

const GuardContext = createContext<Guard | null>(null);

interface UnsavedTextGuardProps {
  page: ItemPage;
  children: ReactNode;
}

/** Asks before its screen closes while a field inside it holds text that cannot be saved. */
export function UnsavedTextGuard({ page, children }: UnsavedTextGuardProps): ReactNode {
  const [unsavedFieldCount, setUnsavedFieldCount] = useState(0);
  useDiscardConfirmation(unsavedFieldCount > 0);
  return <GuardContext value={{ page, setUnsavedFieldCount }}>{children}</GuardContext>;
}

/** Returns the `useTypedTextKeeper` function for the guarded item. */
export function useUnsavedTextGuard(hasUnsavedText: boolean): (text: string) => Promise<boolean> {
  const guard = use(GuardContext);
  if (!guard) throw new Error('useUnsavedTextGuard requires an UnsavedTextGuard');
  const { page, setUnsavedFieldCount } = guard;
  useEffect(() => {
    if (!hasUnsavedText) return;
    setUnsavedFieldCount((fieldCount) => fieldCount + 1);
    return () => setUnsavedFieldCount((fieldCount) => fieldCount - 1);
  }, [hasUnsavedText, setUnsavedFieldCount]);
  return useTypedTextKeeper(page);
}
