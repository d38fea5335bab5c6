import {debounce, delegateEvent, dispatchInput} from './dom.js';
import {requestHtml} from './requests.js';

const INPUT_SELECTOR = '[data-picker] [role=combobox]';

function getListbox(input) {
  return document.getElementById(input.getAttribute('aria-controls'));
}

function setExpanded(input, isExpanded) {
  getListbox(input).hidden = !isExpanded;
  input.setAttribute('aria-expanded', isExpanded);
  clearActiveOption(input);
}

function clearActiveOption(input) {
  getListbox(input).querySelector('[aria-selected=true]')?.setAttribute('aria-selected', false);
  input.removeAttribute('aria-activedescendant');
}

function activateOption(input, option) {
  clearActiveOption(input);
  option.id = `${input.id}-${option.dataset.id}`;
  option.setAttribute('aria-selected', true);
  option.scrollIntoView({block: 'nearest'});
  input.setAttribute('aria-activedescendant', option.id);
}

async function searchOptions(input) {
  const search = input.value;
  const url = new URL(input.closest('[data-picker]').dataset.url, location.href);
  url.searchParams.set('q', search);
  const {content} = await requestHtml(url);
  if (input.value !== search || document.activeElement !== input) {
    return;
  }
  const firstOption = content.querySelector('[data-id]');
  getListbox(input).replaceChildren(content);
  setExpanded(input, true);
  if (firstOption) {
    activateOption(input, firstOption);
  }
}

async function createOption(url) {
  const {content} = await requestHtml(url, {method: 'POST'});
  return content.querySelector('[data-id]');
}

async function selectOption(listedOption) {
  const picker = listedOption.closest('[data-picker]');
  const {createUrl} = listedOption.dataset;
  const option = createUrl ? await createOption(createUrl) : listedOption;

  const input = picker.querySelector('[role=combobox]');
  const selection = picker.querySelector('[data-items]');
  const item = option.querySelector('template').content.cloneNode(true);
  item.querySelector('input').name = picker.dataset.picker;

  if (!picker.hasAttribute('data-multiple')) {
    selection.replaceChildren(item);
    selection.querySelector('button').focus();
  } else if (!selection.querySelector(`input[value~="${option.dataset.id}"]`)) {
    selection.append(item);
  }
  input.value = '';
  setExpanded(input, false);
  dispatchInput(selection);
}

function handleKey(input, event) {
  const listbox = getListbox(input);
  const options = listbox.hidden ? [] : [...listbox.querySelectorAll('[data-id]')];
  const activeIndex = options.findIndex(option => option.getAttribute('aria-selected') === 'true');
  const offset = {ArrowDown: 1, ArrowUp: -1}[event.key];

  if (offset && options.length > 0) {
    activateOption(input, options.at((activeIndex + offset) % options.length));
  } else if (event.key === 'Enter' && activeIndex >= 0) {
    selectOption(options[activeIndex]);
  } else if (offset || event.key === 'Enter') {
    searchOptions(input);
  } else if (event.key === 'Escape' && !listbox.hidden) {
    setExpanded(input, false);
  } else {
    return;
  }
  event.preventDefault();
}

delegateEvent('click', INPUT_SELECTOR, searchOptions);
// Until the new options arrive, Enter must not select one from the previous search.
delegateEvent('input', INPUT_SELECTOR, clearActiveOption);
delegateEvent('input', INPUT_SELECTOR, debounce(searchOptions));
delegateEvent('focusout', INPUT_SELECTOR, input => setExpanded(input, false));
// While an input method composes Chinese text, Enter and the arrows belong to it.
delegateEvent(
  'keydown',
  INPUT_SELECTOR,
  (input, event) => event.isComposing || handleKey(input, event),
);
// Keeps the focus in the input, whose focusout would close the list before the click.
delegateEvent('mousedown', '[data-picker] [role=listbox]', (listbox, event) =>
  event.preventDefault(),
);
delegateEvent('click', '[data-picker] [data-id]', selectOption);
