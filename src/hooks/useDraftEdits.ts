import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import type { ZodType } from 'zod';
import { useDraft } from './useDraft';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

export interface DraftEdits<Fields> {
  /** True until stored edits have been read. */
  isLoading: boolean;
  /** The saved fields with the edits applied. */
  values: Fields;
  hasChanges: boolean;
  setFields: (fields: Partial<Fields>) => void;
  /** Returns the edits and `latestFields` that differ from the saved fields. */
  getChanges: (latestFields?: Partial<Fields>) => Partial<Fields>;
  /** Forgets the edits that `changes` contains. Edits made during the save remain. */
  markSaved: (changes: Partial<Fields>) => void;
  /** Forgets all edits, and lets the screen close without asking. */
  discardEdits: () => void;
}

function omitEqualFields<Fields extends object>(
  fields: Partial<Fields>,
  baseline: Partial<Fields>,
): Partial<Fields> {
  const differentFields = { ...fields };
  for (const key in fields) {
    if (isEqual(fields[key], baseline[key])) {
      delete differentFields[key];
    }
  }
  return differentFields;
}

/**
 * Holds unsaved edits on top of `savedFields`, persists them, and asks before the screen discards
 * them. A field that was not edited follows the server, and a save does not overwrite it.
 * With `confirmsRemoval` off, the screen closes without asking and the edits stay stored.
 */
export function useDraftEdits<Fields extends object>(
  databaseId: string,
  draftName: string,
  savedFields: Fields,
  schema: ZodType<Partial<Fields>>,
  { confirmsRemoval = true } = {},
): DraftEdits<Fields> {
  const {
    isLoading,
    restoredDraft = {},
    saveDraft,
    clearDraft,
  } = useDraft(databaseId, draftName, schema);
  const [currentEdits, setCurrentEdits] = useState<Partial<Fields>>();
  const edits = currentEdits ?? restoredDraft;

  const getChanges = (latestFields?: Partial<Fields>) =>
    omitEqualFields<Fields>({ ...edits, ...latestFields }, savedFields);
  const hasChanges = Object.keys(getChanges()).length > 0;
  const { allowRemoval } = useUnsavedChangesGuard(
    hasChanges && confirmsRemoval,
    clearDraft,
  );

  useEffect(() => {
    if (currentEdits && hasChanges) {
      saveDraft(currentEdits);
    } else if (currentEdits) {
      clearDraft();
    }
  }, [currentEdits, hasChanges, saveDraft, clearDraft]);

  return {
    isLoading,
    values: { ...savedFields, ...edits },
    hasChanges,
    getChanges,
    setFields: fields =>
      setCurrentEdits((previous = restoredDraft) => ({
        ...previous,
        ...fields,
      })),
    markSaved(changes) {
      // A first save can change `draftName`, so the draft under the current name is removed here.
      clearDraft();
      setCurrentEdits((previous = restoredDraft) =>
        omitEqualFields(previous, changes),
      );
    },
    discardEdits() {
      clearDraft();
      allowRemoval();
    },
  };
}
