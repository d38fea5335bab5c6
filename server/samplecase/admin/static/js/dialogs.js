import {delegateEvent} from './dom.js';
import {requestHtml, serializeForm} from './requests.js';

const dialog = document.getElementById('dialog');

function showContent(content) {
  dialog.replaceChildren(content);
  dialog.showModal();
  dialog.querySelector('[aria-invalid]')?.focus();
}

export async function openDialog(url) {
  const {content} = await requestHtml(url);
  showContent(content);
}

async function submitDialog(form, event) {
  event.preventDefault();
  form.inert = true;
  const {response, content} = await requestHtml(form.getAttribute('action'), {
    method: 'POST',
    body: serializeForm(form),
  }).finally(() => (form.inert = false));

  if (!response.ok) {
    showContent(content);
    return;
  }
  dialog.close();
  const nextPath = response.headers.get('Location') ?? location.pathname;
  if (nextPath === location.pathname) {
    // Keeps the filters and the scroll position.
    location.reload();
  } else {
    location.assign(nextPath);
  }
}

delegateEvent('click', '[data-dialog-url]', button => openDialog(button.dataset.dialogUrl));
delegateEvent('click', '[data-close-dialog]', () => dialog.close());
delegateEvent('submit', '#dialog form', submitDialog);
