import { getValidationError } from '@planner/core/model/field-schemas';
import { useRef, useState } from 'react';
import type { Schema } from 'yup';
import { useDebouncedCallback } from '../hooks/use-debounced-callback';
import { useStableCallback } from '../hooks/use-stable-callback';
import { useUnsavedTextGuard } from './unsaved-text-guard';
import { useFlushOnExit } from './use-flush-on-exit';

const AUTOSAVE_DELAY_MS = 600;
const SAVE_FAILED_MESSAGE = "This couldn't be saved.";

type ParseResult<Value> = { value: Value; error: null } | { error: string };

interface AutosavedFieldOptions<Value> {
  /** The stored value. A remote change to it shows unless the user has typed. */
  value: Value;
  /** The text of `value`. */
  storedText: string;
  parseText: (text: string) => ParseResult<Value>;
  /** Resolves to a falsy value if nothing was written. */
  saveValue: (value: Value) => Promise<unknown>;
  /** False where storing half-typed text has side effects. */
  savesWhileTyping?: boolean;
}

export interface AutosavedField {
  text: string;
  error: string | null;
  /** Replaces the text and saves it at once, as a stepper or a suggestion does. */
  commitText(text: string): void;
  inputProps: { value: string; onChangeText(text: string): void; onBlur(): void };
}

interface Draft {
  text: string;
  /** A `saved` draft shows until `value` is read back, so that the old text does not flash. */
  status: 'editing' | 'saved' | 'failed';
}

export function parseTrimmedText(schema: Schema, text: string): ParseResult<string> {
  const value = text.trim();
  const error = getValidationError(schema, value);
  return error === null ? { value, error } : { error };
}

/**
 * Saves typed text after a pause, on blur, when the app leaves the foreground and on unmount.
 * Invalid text stays in the field, and the enclosing `UnsavedTextGuard` asks before discarding it.
 */
export function useAutosavedField<Value>({
  value,
  storedText,
  parseText,
  saveValue,
  savesWhileTyping = true,
}: AutosavedFieldOptions<Value>): AutosavedField {
  const [draft, setDraft] = useState<Draft | null>(null);
  const [previousValue, setPreviousValue] = useState(value);
  const unsavedTextRef = useRef<string | null>(null);
  /** The stored value before the first autosave of the current edit. */
  const originalRef = useRef<{ value: Value } | null>(null);

  if (value !== previousValue) {
    setPreviousValue(value);
    if (draft?.status === 'saved') setDraft(null);
  }

  const isStoredValue = useStableCallback((candidate: Value) => candidate === value);

  function replaceDraft(text: string, newDraft: Draft | null): void {
    setDraft((current) => (current?.text === text ? newDraft : current));
  }

  /** Resolves to whether it wrote a value. */
  const saveDraft = useStableCallback(async (): Promise<boolean> => {
    const text = unsavedTextRef.current;
    if (text === null) return false;
    unsavedTextRef.current = null;
    const result = parseText(text);
    if (result.error !== null) {
      // Erasing a required text slowly autosaves its first letters, which must not remain.
      if (text.trim() === '' && originalRef.current) await saveValue(originalRef.current.value);
      return false;
    }
    originalRef.current ??= { value };
    if (await saveValue(result.value)) return true;
    unsavedTextRef.current ??= text;
    replaceDraft(text, { text, status: 'failed' });
    return false;
  });

  async function finishEditing(): Promise<void> {
    const text = unsavedTextRef.current ?? draft?.text;
    if (text === undefined) return;
    const result = parseText(text);
    const wasWritten = await saveDraft();
    if (result.error !== null || unsavedTextRef.current !== null) return;
    originalRef.current = null;
    const isAwaitingRead = wasWritten && !isStoredValue(result.value);
    replaceDraft(text, isAwaitingRead ? { text, status: 'saved' } : null);
  }

  const scheduleSave = useDebouncedCallback(() => void saveDraft(), AUTOSAVE_DELAY_MS);

  function setText(text: string): void {
    unsavedTextRef.current = text;
    setDraft({ text, status: 'editing' });
  }

  const text = draft?.text ?? storedText;
  const saveError = draft?.status === 'failed' ? SAVE_FAILED_MESSAGE : null;
  const error = draft && (parseText(draft.text).error ?? saveError);
  const keepText = useUnsavedTextGuard(error !== null && text.trim() !== '');

  useFlushOnExit(async () => {
    await saveDraft();
    await keepText(unsavedTextRef.current ?? (error === null ? '' : text));
  });

  return {
    text,
    error,
    commitText(newText) {
      setText(newText);
      void finishEditing();
    },
    inputProps: {
      value: text,
      onChangeText(newText) {
        setText(newText);
        if (savesWhileTyping) scheduleSave();
      },
      onBlur: () => void finishEditing(),
    },
  };
}
