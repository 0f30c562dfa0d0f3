import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ZodType } from 'zod';
import { useDraft } from './useDraft';

export interface DraftValue<Value> {
  isLoading: boolean;
  value: Value;
  isDirty: boolean;
  updateValue: (update: Partial<Value>) => void;
  discardEdits: () => void;
}

/**
 * Holds an editor's content: `savedValue` until it is edited. Edits are stored as a draft for as
 * long as they differ from `savedValue`, so a save needs no further call.
 */
export function useDraftValue<Value extends object>(
  databaseId: string,
  draftName: string,
  schema: ZodType<Value>,
  savedValue: Value,
): DraftValue<Value> {
  const { isLoading, restoredDraft, saveDraft, clearDraft } = useDraft(
    databaseId,
    draftName,
    schema,
  );
  // Undefined until the first edit, and null once the edits are saved or discarded.
  const [editedValue, setEditedValue] = useState<Value | null>();
  const draft = editedValue === undefined ? restoredDraft : editedValue;
  if (draft && isEqual(draft, savedValue)) {
    setEditedValue(null);
  }

  // The name changes when a new object is first saved, and the draft must not stay under the old one.
  const clearStoredDraft = useRef(clearDraft);
  const storeDraft = useEffectEvent(() => {
    if (!draft || clearStoredDraft.current !== clearDraft) {
      clearStoredDraft.current();
      clearStoredDraft.current = clearDraft;
    }
    if (draft) {
      saveDraft(draft);
    }
  });
  useEffect(() => {
    if (!isLoading) {
      storeDraft();
    }
  }, [isLoading, draft, draftName]);

  const value = draft ?? savedValue;
  return {
    isLoading,
    value,
    isDirty: Boolean(draft),
    updateValue: update =>
      setEditedValue(current => ({ ...(current ?? value), ...update })),
    discardEdits: () => {
      setEditedValue(null);
      clearDraft();
    },
  };
}
