import {openDialog} from './dialogs.js';
import {debounce, delegateEvent} from './dom.js';
import {requestHtml} from './requests.js';

async function applyFilters(form) {
  const url = new URL(location.href);
  // A picker without a selection has no input.
  const pickerNames = [...form.querySelectorAll('[data-picker]')].map(
    ({dataset}) => dataset.picker,
  );
  ['page', ...pickerNames].forEach(name => url.searchParams.delete(name));
  for (const [name, value] of new FormData(form)) {
    if (value) {
      url.searchParams.set(name, value);
    } else {
      url.searchParams.delete(name);
    }
  }
  if (url.href === location.href) {
    return;
  }

  history.replaceState(null, '', url);
  const {content} = await requestHtml(url);
  const isLatestRequest = url.href === location.href;
  if (isLatestRequest) {
    for (const element of document.querySelectorAll('[data-filtered]')) {
      element.replaceWith(content.getElementById(element.id));
    }
  }
}

function listSelectedIds(list) {
  return [...list.querySelectorAll('[data-select-row]:checked')].map(checkbox => checkbox.value);
}

function updateSelection(list, {target}) {
  const rowCheckboxes = list.querySelectorAll('[data-select-row]');
  const pageCheckbox = list.querySelector('[data-select-page]');
  const allPagesCheckbox = list.querySelector('[data-select-all-pages]');
  if (target === pageCheckbox || target === allPagesCheckbox) {
    rowCheckboxes.forEach(checkbox => (checkbox.checked = target.checked));
  }

  const selectedCount = listSelectedIds(list).length;
  pageCheckbox.checked = selectedCount === rowCheckboxes.length;
  pageCheckbox.indeterminate = selectedCount > 0 && !pageCheckbox.checked;
  if (allPagesCheckbox && !pageCheckbox.checked) {
    allPagesCheckbox.checked = false;
  }

  const bulkBar = list.querySelector('[data-bulk-bar]');
  bulkBar.hidden = selectedCount === 0;
  bulkBar.querySelector('[data-selected-count]').textContent = allPagesCheckbox?.checked
    ? bulkBar.dataset.totalCount
    : selectedCount;
}

async function runBulkAction(button) {
  const list = button.closest('[data-selection]');
  const url = new URL(button.dataset.bulkUrl, location.href);
  const parameters = list.querySelector('[data-select-all-pages]:checked')
    ? [...new URLSearchParams(location.search), ['all', '1']]
    : listSelectedIds(list).map(id => ['id', id]);
  parameters.forEach(([name, value]) => url.searchParams.append(name, value));

  if (button.hasAttribute('data-download')) {
    location.assign(url);
  } else {
    await openDialog(url);
  }
}

function followRowLink(row, {target}) {
  const isSelectingText = !getSelection().isCollapsed;
  if (!isSelectingText && !target.closest('a, button, input, label')) {
    row.querySelector('.row-link')?.click();
  }
}

function restoreListFilters(backLink) {
  if (document.referrer.startsWith(`${backLink.href}?`)) {
    backLink.href = document.referrer;
  }
}

delegateEvent('click', '[data-back-link]', restoreListFilters);
delegateEvent('input', '[data-filters]', debounce(applyFilters));
delegateEvent('submit', '[data-filters]', (form, event) => {
  event.preventDefault();
  applyFilters(form);
});
delegateEvent('change', '[data-selection]', updateSelection);
delegateEvent('click', '[data-bulk-url]', runBulkAction);
delegateEvent('click', 'tbody tr', followRowLink);
