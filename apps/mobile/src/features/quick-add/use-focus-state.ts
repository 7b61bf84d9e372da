import { useEffect, useState } from 'react';

const BLUR_DELAY_MS = 400;

/** Reports a blur late, so that a chip outlives the press that took the focus from the field. */
export function useFocusState(): [isFocused: boolean, setHasFocus: (hasFocus: boolean) => void] {
  const [hasFocus, setHasFocus] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  if (hasFocus && !isFocused) setIsFocused(true);

  useEffect(() => {
    if (hasFocus || !isFocused) return;
    const timer = setTimeout(() => setIsFocused(false), BLUR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasFocus, isFocused]);

  return [isFocused, setHasFocus];
}
