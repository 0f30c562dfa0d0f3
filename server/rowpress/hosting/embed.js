/* eslint-env browser */
// Renders the Rowpress component named by data-embed-key where this script's tag stands.
(async () => {
  const tag = document.currentScript;
  const container = document.createElement('div');
  // The server stores a repeated submission with the same id and values only once.
  let submissionId;

  function createElement(name, attributes, textContent) {
    const element = Object.assign(document.createElement(name), {
      textContent,
    });
    attributes.forEach(([key, value]) => element.setAttribute(key, value));
    return element;
  }

  // Scripts inserted as HTML do not run. Copies of them do, in order.
  async function runScripts() {
    for (const script of container.querySelectorAll('script')) {
      const attributes = [...script.attributes].map(({ name, value }) => [
        name,
        value,
      ]);
      const copy = createElement('script', attributes, script.text);
      const load = new Promise(resolve => {
        copy.onload = copy.onerror = resolve;
      });
      copy.nonce = tag.nonce;
      script.replaceWith(copy);
      if (copy.matches('[src]:not([async], [nomodule])')) await load;
    }
  }

  function showResult(form, isAccepted, { message, details }) {
    const className = isAccepted ? 'rowpress-success' : 'rowpress-error';
    form
      .querySelectorAll('.rowpress-success, .rowpress-error')
      .forEach(item => item.remove());
    form
      .querySelectorAll('[aria-invalid]')
      .forEach(item => item.removeAttribute('aria-invalid'));
    for (const [name, errors] of Object.entries(details?.fields ?? {})) {
      const fields = [...form.querySelectorAll(`[name="${CSS.escape(name)}"]`)];
      fields.forEach(field => field.setAttribute('aria-invalid', 'true'));
      const lastField = fields.pop();
      (lastField?.closest('label') ?? lastField)?.after(
        createElement('span', [['class', className]], errors.join(' ')),
      );
    }
    const attributes = {
      class: className,
      role: isAccepted ? 'status' : 'alert',
      tabindex: -1,
    };
    const summary = createElement('p', Object.entries(attributes), message);
    form.prepend(summary);
    summary.focus();
    // A field named "reset" would hide form.reset.
    if (isAccepted) HTMLFormElement.prototype.reset.call(form);
  }

  async function submitForm(event) {
    const form = event.target;
    if (event.defaultPrevented || !form.querySelector('[name=rowpress-form]'))
      return;
    event.preventDefault();
    if (form.hasAttribute('aria-busy')) return;
    form.setAttribute('aria-busy', 'true');
    const body = new URLSearchParams(new FormData(form, event.submitter));
    submissionId ??= crypto.getRandomValues(new Uint32Array(4)).join('-');
    body.set('rowpress-submission', submissionId);
    try {
      const headers = { Accept: 'application/json' };
      const reply = await fetch(form.getAttribute('action'), {
        method: 'POST',
        headers,
        body,
      });
      showResult(form, reply.ok, await reply.json());
      if (reply.ok) submissionId = null;
    } catch {
      showResult(form, false, {
        message: 'The form was not sent. Check your connection and try again.',
      });
    }
    form.removeAttribute('aria-busy');
  }

  const response = await fetch(
    new URL(`embeds/${tag.dataset.embedKey}`, tag.src),
  );
  if (!response.ok) return;
  container.innerHTML = await response.text();
  container
    .querySelectorAll('style')
    .forEach(style => (style.nonce = tag.nonce));
  container.addEventListener('submit', submitForm);
  // A tag that precedes all of a page's content is parsed into its head, which is not displayed.
  if (tag.parentNode !== document.head) {
    tag.before(container);
  } else {
    if (!document.body)
      await new Promise(resolve =>
        addEventListener('DOMContentLoaded', resolve),
      );
    document.body.prepend(container);
  }
  await runScripts();
})();
