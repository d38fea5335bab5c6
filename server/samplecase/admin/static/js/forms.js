// Submits a page's form or a dialog by request, so that a failure keeps what was typed.
import {delegateEvent, dispatchInput, showNotice} from './dom.js';
import {requestHtml, serializeForm} from './requests.js';

const FORM_SELECTOR = '#page-form, #dialog-form';
const UPLOAD_SELECTOR = '[aria-busy=true]';

function focusFirstError(container) {
  container.querySelector('[aria-invalid]')?.focus();
}

function showRefusedForm(form, content) {
  form.replaceChildren(...content.getElementById(form.id).childNodes);
  dispatchInput(form);
  form.querySelector('.banner[role=alert]')?.scrollIntoView({block: 'nearest'});
  focusFirstError(form);
}

function leaveSavedForm(form, nextPath) {
  const dialog = form.closest('dialog');
  // Until the next page loads, another submission would create the record twice.
  form.inert = true;
  form.removeAttribute('data-changed');
  dialog?.close();

  if (nextPath === location.pathname) {
    // Keeps the filters and the scroll position.
    location.reload();
  } else if (dialog) {
    location.assign(nextPath);
  } else {
    location.replace(nextPath);
  }
}

async function submitForm(form, event) {
  event.preventDefault();
  if (document.querySelector(UPLOAD_SELECTOR)) {
    showNotice(document.body.dataset.uploadError, 'error');
    return;
  }

  form.inert = true;
  const {response, content} = await requestHtml(form.getAttribute('action'), {
    method: 'POST',
    body: serializeForm(form),
  }).finally(() => (form.inert = false));

  if (response.ok) {
    leaveSavedForm(form, response.headers.get('Location') ?? location.pathname);
  } else {
    showRefusedForm(form, content);
  }
}

function markChanged(form, {target}) {
  // A picker's search text is not part of the form.
  if (!target.matches('[role=combobox]')) {
    form.toggleAttribute('data-changed', true);
  }
}

function clearError(field) {
  field.querySelector('[aria-invalid]')?.removeAttribute('aria-invalid');
  field.querySelector('.field-error[id]')?.replaceChildren();
}

function discardChanges({form}) {
  form.removeAttribute('data-changed');
  location.reload();
}

delegateEvent('submit', FORM_SELECTOR, submitForm);
delegateEvent('input', FORM_SELECTOR, markChanged);
delegateEvent('input', '.field', clearError);
delegateEvent('click', '[data-discard]', discardChanges);

window.addEventListener('beforeunload', event => {
  if (document.querySelector(`#page-form[data-changed], ${UPLOAD_SELECTOR}`)) {
    event.preventDefault();
  }
});

// The sign-in and import forms post without a script.
focusFirstError(document);
