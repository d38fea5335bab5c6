// Removable and movable list items, color fields and copyable links.
import {delegateEvent, dispatchInput, showNotice} from './dom.js';

function removeItem(button) {
  const list = button.closest('[data-items]');
  button.closest('[data-item]').remove();
  dispatchInput(list);
  list.closest('[data-picker]')?.querySelector('[role=combobox]').focus({preventScroll: true});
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

delegateEvent('click', '[data-remove-item]', removeItem);
delegateEvent('click', '[data-move-item]', moveItem);
delegateEvent('input', '[data-color-field]', synchronizeColorInputs);
delegateEvent('click', '[data-copied-message]', copyLink);
