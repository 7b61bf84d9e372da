import { useRef, useState } from 'react';

/** A keystroke that overtook a clear was already queued, so it arrives within this time. */
const OVERTAKING_KEYSTROKE_TIMEOUT_MS = 250;

interface PendingClear {
  clearedText: string;
  /** The length of the native field's text, as far as JavaScript knows it. */
  nativeLength: number;
  time: number;
}

export interface DraftText {
  text: string;
  /** Is current within a batch of events, when `text` is not. */
  getText(): string;
  /** Takes the native field's text, and returns the new draft. */
  receiveText(nativeText: string): string;
  clearText(): void;
  /** Puts text that could not be saved back, on a line above anything typed since. */
  restoreText(failedText: string): void;
}

/**
 * The native field ignores a clear if another key was pressed before the clear reached it. It then
 * reports the submitted text with that key appended, and the submitted part is removed here.
 */
export function useDraftText(): DraftText {
  const [text, setText] = useState('');
  const textRef = useRef('');
  const pendingClearRef = useRef<PendingClear | null>(null);

  function updateText(newText: string): string {
    textRef.current = newText;
    setText(newText);
    return newText;
  }

  function receiveText(nativeText: string): string {
    const clear = pendingClearRef.current;
    const wasClearIgnored =
      clear !== null &&
      Date.now() - clear.time < OVERTAKING_KEYSTROKE_TIMEOUT_MS &&
      nativeText.length === clear.nativeLength + 1 &&
      nativeText.startsWith(clear.clearedText);
    pendingClearRef.current = wasClearIgnored
      ? { ...clear, nativeLength: nativeText.length, time: Date.now() }
      : null;
    return updateText(wasClearIgnored ? nativeText.slice(clear.clearedText.length) : nativeText);
  }

  function clearText(): void {
    if (textRef.current === '') return;
    const clearedText = (pendingClearRef.current?.clearedText ?? '') + textRef.current;
    pendingClearRef.current = { clearedText, nativeLength: clearedText.length, time: Date.now() };
    updateText('');
  }

  function restoreText(failedText: string): void {
    pendingClearRef.current = null;
    updateText([failedText, textRef.current].filter(Boolean).join('\n'));
  }

  return { text, getText: () => textRef.current, receiveText, clearText, restoreText };
}
