from django.http import Http404

from rowpress.core.compiled_lookup import CompiledValuesLookup
from rowpress.hosting.addresses import get_base_path
from rowpress.hosting.form_keys import FormKey, get_released_form
from rowpress.hosting.output_cache import Output, OutputVersion, get_or_render
from rowpress.hosting.rendering import get_released_page, load_release, render_page
from rowpress.publishing.models import Site

REPLAY_NOTE = "It arrived twice and was saved only once. To send another, fill in the form again."

SITE_VERSION_LOOKUP = CompiledValuesLookup(
    Site.objects.filter(release__isnull=False),
    lookups=["slug"],
    fields=["release_id", "database__revision"],
)


def get_site_version(slug: str) -> OutputVersion:
    """Raise Http404 unless the site is published. This is a cached page's only query."""
    row = SITE_VERSION_LOOKUP.find_row(slug=slug)
    if row is None:
        raise Http404
    return OutputVersion(*row)


def get_page_output(
    version: OutputVersion,
    slug: str,
    path: str,
    accepted_form: FormKey | None = None,
    *,
    is_replay: bool = False,
) -> Output:
    """Return the page at `path`, with the success message of `accepted_form` if that is given."""
    base_path = get_base_path(slug)

    def render_body() -> str:
        release = load_release(version.release_id)
        if accepted_form is None:
            return render_page(release, path, base_path)
        form = get_released_form(
            release, get_released_page(release, path)["componentIds"], accepted_form
        )
        message = f"{form['successMessage']} {REPLAY_NOTE}" if is_replay else form["successMessage"]
        return render_page(release, path, base_path, accepted_form.build_accepted_state(message))

    return get_or_render(version, repr((base_path, path, accepted_form, is_replay)), render_body)
