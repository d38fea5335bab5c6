// Adds and removes the editor's rows. The server works out which SKUs the attributes give.
import {debounce, delegateEvent, dispatchInput, parseHtml} from './dom.js';
import {requestHtml, serializeForm} from './requests.js';

const form = document.getElementById('page-form');
// Starts from the clock, so that a key differs from those of the page before a refused save.
let keyNumber = Date.now();

function generateKey() {
  return `n${keyNumber++}`;
}

/** Appends a template to parent, with each key of placeholders replaced, and focuses its input. */
function appendTemplate(parent, templateId, placeholders) {
  let html = document.getElementById(templateId).innerHTML;
  for (const [placeholder, value] of Object.entries(placeholders)) {
    html = html.replaceAll(placeholder, value);
  }
  parent.append(parseHtml(html));
  parent.lastElementChild.querySelector('.form-control').focus();
}

function addAttribute() {
  appendTemplate(document.getElementById('attributes'), 'attribute-template', {
    ATTRIBUTE_KEY: generateKey(),
    VALUE_KEY: generateKey(),
  });
}

function addValue(element) {
  const attribute = element.closest('[data-attribute-key]');
  const emptyInput = [...attribute.querySelectorAll('[data-items] input')].find(
    input => !input.value,
  );
  if (emptyInput) {
    emptyInput.focus();
    return;
  }
  appendTemplate(attribute.querySelector('[data-items]'), 'value-template', {
    ATTRIBUTE_KEY: attribute.dataset.attributeKey,
    VALUE_KEY: generateKey(),
  });
}

function addRange(button) {
  const sku = button.closest('[data-sku-id]');
  appendTemplate(sku, 'range-template', {SKU_ID: sku.dataset.skuId});
}

function replaceGrid(content) {
  const grid = document.getElementById('sku-grid');
  const focusedInput = grid.querySelector('input:focus');
  const sameNameInputs = document.getElementsByName(focusedInput?.name);
  const focusedIndex = [...sameNameInputs].indexOf(focusedInput);

  grid.replaceWith(content);
  // The list is live, so it now holds the new inputs.
  sameNameInputs[focusedIndex]?.focus();
  sameNameInputs[focusedIndex]?.setSelectionRange(
    focusedInput.selectionStart,
    focusedInput.selectionEnd,
  );
}

async function refreshGrid(action = '') {
  const body = serializeForm(form);
  const url = `${location.pathname}/skus?${new URLSearchParams({action})}`;
  const {content} = await requestHtml(url, {method: 'POST', body});

  // The response lacks whatever was typed during the request.
  if (String(body) !== String(serializeForm(form))) {
    await refreshGrid(action);
    return;
  }
  replaceGrid(content);
}

async function runGridAction(button) {
  dispatchInput(form);
  await refreshGrid(button.dataset.gridAction);
}

/** Calls handler instead of submitting the form. */
function handleEnter(selector, handler) {
  delegateEvent('keydown', selector, (input, event) => {
    if (event.key === 'Enter' && !event.isComposing) {
      event.preventDefault();
      handler(input);
    }
  });
}

/** A barcode scanner ends each code with Enter, so a column can be scanned from top to bottom. */
function focusNextSku(input) {
  const sku = input.closest('[data-sku-id]');
  const nextSkuId = sku.nextElementSibling?.dataset.skuId;
  if (nextSkuId) {
    document.getElementsByName(input.name.replace(sku.dataset.skuId, nextSkuId))[0]?.select();
  }
}

delegateEvent('click', '[data-add-attribute]', addAttribute);
delegateEvent('click', '[data-add-value]', addValue);
delegateEvent('click', '[data-add-range]', addRange);
delegateEvent('click', '[data-grid-action]', runGridAction);
delegateEvent(
  'input',
  '[data-refreshes-skus]',
  debounce(() => refreshGrid()),
);
handleEnter('#attributes input', addValue);
handleEnter('#sku-grid input', focusNextSku);
