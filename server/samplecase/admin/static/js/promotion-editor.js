// Replaces a chosen category or tag with its products, and keeps their count current.
import {delegateEvent} from './dom.js';
import {requestHtml, serializeForm} from './requests.js';

const PRODUCT_LIST_SELECTOR = '[data-picker=product_ids] [data-items]';

const form = document.getElementById('page-form');
let requestCount = 0;

async function refreshProducts(selection) {
  const requestNumber = ++requestCount;
  const card = selection.closest('#promotion-products');
  const {content} = await requestHtml(card.dataset.url, {
    method: 'POST',
    body: serializeForm(form),
  });
  if (requestNumber !== requestCount) {
    return;
  }

  const focusedInput = card.querySelector('[role=combobox]:focus');
  const newInput = content.getElementById(focusedInput?.id);
  const {scrollTop} = card.querySelector(PRODUCT_LIST_SELECTOR);
  card.replaceWith(content);
  form.querySelector(PRODUCT_LIST_SELECTOR).scrollTop = scrollTop;
  // The old input has the search text that was typed during the request.
  if (newInput) {
    newInput.replaceWith(focusedInput);
    focusedInput.focus({preventScroll: true});
  }
}

delegateEvent('input', '#promotion-products [data-items]', refreshProducts);
