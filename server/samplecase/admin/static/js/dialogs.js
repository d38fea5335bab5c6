import {delegateEvent, showNotice} from './dom.js';
import {requestHtml} from './requests.js';

// null on the pages that need no sign-in.
const dialog = document.getElementById('dialog');

export async function openDialog(url) {
  const {content} = await requestHtml(url);
  // After a double click, the second response must not replace what was typed.
  if (!dialog.open) {
    dialog.replaceChildren(content);
    dialog.showModal();
  }
}

function refuseEscapeWhenChanged(event) {
  if (dialog.querySelector('[data-changed]')) {
    event.preventDefault();
    showNotice(dialog.dataset.unsavedMessage, 'error');
  }
}

delegateEvent('click', '[data-dialog-url]', button => openDialog(button.dataset.dialogUrl));
delegateEvent('click', '[data-close-dialog]', () => dialog.close());
dialog?.addEventListener('cancel', refuseEscapeWhenChanged);
