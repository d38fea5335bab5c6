import {delegateEvent, dispatchInput, showNotice} from './dom.js';

const pageForm = document.getElementById('page-form');
let isLeavingOnPurpose = false;

function trackSubmission(form, event) {
  // A second click on Save would create the record twice.
  if (isLeavingOnPurpose) {
    event.preventDefault();
  } else if (!event.defaultPrevented) {
    isLeavingOnPurpose = true;
  }
}

function markChanged() {
  isLeavingOnPurpose = false;
  pageForm.toggleAttribute('data-changed', true);
}

function removeItem(button) {
  const list = button.closest('[data-items]');
  button.closest('[data-item]').remove();
  dispatchInput(list);
}

function moveItem(button) {
  const item = button.closest('[data-item]');
  if (button.dataset.moveItem === 'previous') {
    item.previousElementSibling?.before(item);
  } else {
    item.nextElementSibling?.after(item);
  }
  button.focus();
  dispatchInput(item);
}

function synchronizeColorInputs(field, {target}) {
  const [swatch, textInput] = field.querySelectorAll('input');
  if (target === swatch) {
    textInput.value = swatch.value.toUpperCase();
  } else if (/^#[0-9a-f]{6}$/i.test(textInput.value)) {
    swatch.value = textInput.value;
  }
}

async function copyLink(button) {
  const input = button.previousElementSibling;
  // Without HTTPS there is no clipboard API, and the selected text can be copied by hand.
  input.select();
  if (navigator.clipboard) {
    await navigator.clipboard.writeText(input.value);
    showNotice(button.dataset.copiedMessage);
  }
}

delegateEvent('input', '#page-form', markChanged);
delegateEvent('submit', '#page-form', trackSubmission);
delegateEvent('click', '[data-discard]', () => (isLeavingOnPurpose = true));
delegateEvent('click', '[data-remove-item]', removeItem);
delegateEvent('click', '[data-move-item]', moveItem);
delegateEvent('input', '[data-color-field]', synchronizeColorInputs);
delegateEvent('click', '[data-copied-message]', copyLink);

window.addEventListener('pageshow', () => (isLeavingOnPurpose = false));
window.addEventListener('beforeunload', event => {
  if (pageForm?.hasAttribute('data-changed') && !isLeavingOnPurpose) {
    event.preventDefault();
  }
});

document.querySelector('[aria-invalid]')?.focus();
