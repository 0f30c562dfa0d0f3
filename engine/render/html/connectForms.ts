import { Element, Text } from 'domhandler';
import type { Document } from 'domhandler';
import { DomUtils } from 'htmlparser2';

import type { FormState } from '../../protocol/rendering';
import { escapeHtml } from './escaping';
import { decodeHtml } from './fragments';

export interface FormOptions {
  componentId: string;
  action: string;
  state: FormState | null;
}

/** The id of a submission's message. As the fragment of a form's action, it scrolls to the message. */
export const FORM_MESSAGE_ID = 'rowpress-message';

/** `:where` has no specificity, so any rule of the user's overrides these. */
export const FORM_CSS =
  ':where(.rowpress-error){display:block;color:#b5222b}:where(.rowpress-success){color:#116b3c}' +
  ':where(.rowpress-error,.rowpress-success){outline:none}';

const CONTROL_NAMES = new Set(['input', 'select', 'textarea']);
const FIXED_INPUT_TYPES = new Set([
  'button',
  'file',
  'hidden',
  'image',
  'password',
  'reset',
  'submit',
]);

function toggleAttribute(
  element: Element,
  name: string,
  isPresent: boolean,
): void {
  if (isPresent) {
    element.attribs[name] = '';
  } else {
    delete element.attribs[name];
  }
}

function restoreValues(control: Element, values: string[]): void {
  const inputType = control.attribs.type?.toLowerCase();
  const text = escapeHtml(values[0] ?? '');
  if (control.name === 'textarea') {
    // Browsers drop the first line break of a textarea.
    control.children = [new Text(`\n${text}`)];
  } else if (control.name === 'select') {
    for (const option of DomUtils.getElementsByTagName('option', control)) {
      const value = option.attribs.value ?? DomUtils.textContent(option).trim();
      toggleAttribute(option, 'selected', values.includes(decodeHtml(value)));
    }
  } else if (inputType === 'checkbox' || inputType === 'radio') {
    toggleAttribute(
      control,
      'checked',
      values.includes(decodeHtml(control.attribs.value ?? 'on')),
    );
  } else if (!FIXED_INPUT_TYPES.has(inputType) && values.length > 0) {
    control.attribs.value = text;
  }
}

function showFieldErrors(
  controls: Element[],
  messages: string[],
  errorId: string,
): void {
  for (const control of controls) {
    control.attribs['aria-invalid'] = 'true';
    control.attribs['aria-errormessage'] = errorId;
  }
  const error = new Element('span', { id: errorId, class: 'rowpress-error' }, [
    new Text(escapeHtml(messages.join(' '))),
  ]);
  const lastControl = controls[controls.length - 1];
  // The error of a group of checkboxes or radio buttons follows the last one's label.
  const isInLabel =
    lastControl.parent instanceof Element &&
    lastControl.parent.name === 'label';
  DomUtils.append(isInLabel ? lastControl.parent! : lastControl, error);
}

function showRefusal(form: Element, state: FormState): void {
  const controls = DomUtils.findAll(
    ({ name }) => CONTROL_NAMES.has(name),
    form.children,
  );
  const submittedValues = new Map(Object.entries(state.values));
  for (const control of controls) {
    restoreValues(control, submittedValues.get(control.attribs.name) ?? []);
  }
  Object.entries(state.fieldErrors).forEach(([name, messages], index) => {
    const fieldControls = controls.filter(
      control => control.attribs.name === name,
    );
    if (fieldControls.length > 0) {
      showFieldErrors(fieldControls, messages, `rowpress-error-${index}`);
    }
  });
}

function buildMessage({ isAccepted, message }: FormState): Element {
  const attributes = {
    id: FORM_MESSAGE_ID,
    class: isAccepted ? 'rowpress-success' : 'rowpress-error',
    role: isAccepted ? 'status' : 'alert',
    tabindex: '-1',
  };
  return new Element('p', attributes, [new Text(escapeHtml(message))]);
}

/** Points each `<form>` without an `action` at the insert endpoint, and shows `options.state`. */
export function connectForms(
  fragment: Document,
  { componentId, action, state }: FormOptions,
): void {
  const forms = DomUtils.getElementsByTagName('form', fragment).filter(
    ({ attribs }) =>
      ['', '#'].includes(attribs.action ?? '') && attribs.method !== 'dialog',
  );
  forms.forEach((form, index) => {
    Object.assign(form.attribs, { method: 'post', action });
    const attributes = {
      type: 'hidden',
      name: 'rowpress-form',
      value: `${componentId}.${index}`,
    };
    DomUtils.appendChild(form, new Element('input', attributes));
  });

  if (state?.componentId === componentId) {
    const form: Element | undefined = forms[state.formIndex];
    if (form && !state.isAccepted) {
      showRefusal(form, state);
    }
    // The new row can remove the form from the output, as when the last seat is booked.
    DomUtils.prependChild(form ?? fragment, buildMessage(state));
  }
}
