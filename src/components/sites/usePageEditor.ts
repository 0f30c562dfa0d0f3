import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ApiClient } from '../../api/apiClient';
import { ApiError, isConnectionError } from '../../api/ApiError';
import {
  getSitesResource,
  HOME_PAGE_PATH,
  type PageFields,
  type Site,
} from '../../api/sitesApi';
import { useSessionServices } from '../../context/SessionContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useDraftEdits } from '../../hooks/useDraftEdits';
import { useMutation } from '../../hooks/useMutation';
import { closeScreen } from '../../navigation/closeScreen';
import { changePage } from '../../usecases/sites/ChangePageUseCase';
import type { EditorTabs } from '../editor/useEditorTabs';

const draftSchema = z
  .object({ path: z.string(), title: z.string(), html: z.string() })
  .partial();

export type PageErrors = Partial<Record<'title' | 'path', string>>;

/** The server names a field as in `pages.0.path`, and reports a duplicate path under `pages`. */
function getPageErrors(error: unknown): PageErrors {
  const fieldErrors = error instanceof ApiError ? error.getFieldErrors() : [];
  const findMessage = (fieldPattern: RegExp) =>
    fieldErrors.find(([fieldName]) => fieldPattern.test(fieldName))?.[1];
  return {
    title: findMessage(/\.title$/),
    path: findMessage(/^pages$|\.path$/),
  };
}

function findUnusedPath(pages: PageFields[]): string {
  const usedPaths = new Set(pages.map(({ path }) => path));
  let pageNumber = pages.length + 1;
  while (usedPaths.has(`/page-${pageNumber}`)) {
    pageNumber++;
  }
  return `/page-${pageNumber}`;
}

function createBlankPage({ pages }: Site): PageFields {
  const hasHomePage = pages.some(({ path }) => path === HOME_PAGE_PATH);
  return {
    path: hasHomePage ? findUnusedPath(pages) : HOME_PAGE_PATH,
    title: '',
    html: '',
  };
}

/** Holds the unsaved edits of one page of `site`, or of a new page, and saves or deletes it. */
export function usePageEditor(
  site: Site,
  initialPageId: string | undefined,
  tabs: EditorTabs<'html', 'preview'>,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { resources } = useSessionServices();
  const { confirm } = useDialogs();
  const [fieldErrors, setFieldErrors] = useState<PageErrors>({});
  // A page's id changes with its path, and another member can delete it. The editor stays open in both cases.
  const [lastSavedPage, setLastSavedPage] = useState(
    site.pages.find(({ id }) => id === initialPageId),
  );
  const unconfirmedSaves = useRef<PageFields[]>([]).current;
  const pageId = lastSavedPage?.id;
  const { path, title, html } =
    site.pages.find(({ id }) => id === pageId) ??
    lastSavedPage ??
    createBlankPage(site);
  const draft = useDraftEdits(
    site.databaseId,
    `site/${site.id}/page/${pageId ?? 'new'}`,
    { path, title, html },
    draftSchema,
  );

  function editDetails(fields: Partial<PageFields>): void {
    draft.setFields(fields);
    setFieldErrors({});
  }

  async function sendPage(api: ApiClient, fields: PageFields | null) {
    const identity = { pageId, unconfirmedSaves };
    try {
      const result = await changePage(api, site.id, identity, fields);
      resources.upsertItem(getSitesResource(site.databaseId), result.site);
      return result;
    } catch (error) {
      if (fields && isConnectionError(error)) {
        unconfirmedSaves.push(fields);
      }
      throw error;
    }
  }

  async function savePage(api: ApiClient): Promise<void> {
    setFieldErrors({});
    // A new page's suggested path would change once the site lists that page.
    draft.setFields({ path: draft.values.path });
    const fields = { ...draft.values, ...(await tabs.getSources()) };
    const result = await sendPage(api, fields);
    setLastSavedPage(result.site.pages[result.pageIndex]);
    draft.markSaved(fields);
  }

  const save = useMutation(savePage, {
    successMessage: t('common.saved'),
    onError(error) {
      const errors = getPageErrors(error);
      if (!errors.title && !errors.path) {
        return false;
      }
      setFieldErrors(errors);
      tabs.selectTab('html');
      return true;
    },
  });

  const deletion = useMutation(api => sendPage(api, null), {
    onSuccess() {
      draft.discardEdits();
      closeScreen(navigation);
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('sites.page.deleteTitle', { path }),
      message: t('sites.page.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.mutate();
    }
  }

  return {
    draft,
    save,
    fieldErrors,
    editDetails,
    confirmDeletion,
    isNew: pageId === undefined,
  };
}
