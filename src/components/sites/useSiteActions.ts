import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getComponentsResource } from '../../api/componentsApi';
import {
  deleteSite,
  getSitesResource,
  publishSite,
  unpublishSite,
  updateSite,
  type Site,
} from '../../api/sitesApi';
import { useSessionServices } from '../../context/SessionContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useMutation } from '../../hooks/useMutation';
import { useReleaseErrors } from '../../hooks/useReleaseErrors';
import { closeScreen } from '../../navigation/closeScreen';
import { getSlugField } from './slugPrompt';

export function useSiteActions({ id, databaseId, slug, status }: Site) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, resources } = useSessionServices();
  const { confirm, prompt } = useDialogs();
  const { releaseErrors, recordRefusal } = useReleaseErrors();
  const sitesResource = getSitesResource(databaseId);
  // Each component lists the live sites that include it.
  const invalidates = [getComponentsResource(databaseId).key];

  const storeSite = (site: Site) => resources.upsertItem(sitesResource, site);

  const publication = useMutation(() => publishSite(api, id), {
    invalidates,
    successMessage: t('sites.published'),
    onSuccess: storeSite,
    onError: recordRefusal,
  });

  const withdrawal = useMutation(() => unpublishSite(api, id), {
    invalidates,
    successMessage: t('sites.unpublish.done'),
    onSuccess: storeSite,
  });

  const deletion = useMutation(() => deleteSite(api, id), {
    invalidates,
    onSuccess() {
      closeScreen(navigation);
      resources.removeItem(sitesResource, id);
    },
  });

  async function confirmUnpublish() {
    const isConfirmed = await confirm({
      title: t('sites.unpublish.title'),
      message: t('sites.unpublish.message'),
      confirmLabel: t('sites.unpublish.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await withdrawal.mutate();
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('sites.delete.title', { slug }),
      message: t('sites.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.mutate();
    }
  }

  function promptForSlug() {
    prompt({
      ...getSlugField(t),
      title: t('sites.slug.change'),
      message: status === 'published' ? t('sites.slug.liveWarning') : undefined,
      confirmLabel: t('common.save'),
      initialValue: slug,
      onSubmit: newSlug =>
        updateSite(api, id, { slug: newSlug }).then(storeSite),
    });
  }

  return {
    publication,
    releaseErrors,
    isUnpublishing: withdrawal.isPending,
    confirmUnpublish,
    confirmDeletion,
    promptForSlug,
  };
}
