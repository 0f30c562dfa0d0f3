import { useEffect, useMemo, useState } from 'react';
import type { ZodType } from 'zod';
import { serializeKey } from '../api/Resource';
import { useSessionServices } from '../context/SessionContext';

export interface DraftState<Draft> {
  /** True until storage has been read. Mount the editor afterwards. */
  isLoading: boolean;
  /** The draft that was stored when the hook mounted. Later saves do not change it. */
  restoredDraft: Draft | undefined;
  saveDraft: (draft: Draft) => void;
  clearDraft: () => void;
}

/** Persists unsaved editor content under `draftName`, so that it survives the app being closed. */
export function useDraft<Draft>(
  databaseId: string,
  draftName: string,
  schema: ZodType<Draft>,
): DraftState<Draft> {
  const { drafts } = useSessionServices();
  const [stored, setStored] = useState<{ value: unknown }>();
  const [initialKey] = useState([databaseId, draftName]);

  useEffect(() => {
    drafts.readDraft(initialKey).then(value => setStored({ value }));
  }, [drafts, initialKey]);

  const restoredDraft = useMemo(
    () => schema.safeParse(stored?.value).data,
    [schema, stored],
  );
  const actions = useMemo(() => {
    const key = [databaseId, draftName];
    return {
      saveDraft: (draft: Draft) => drafts.saveDraft(key, draft),
      clearDraft: () =>
        drafts.removeDrafts(draftKey => draftKey === serializeKey(key)),
    };
  }, [drafts, databaseId, draftName]);

  return { isLoading: stored === undefined, restoredDraft, ...actions };
}
