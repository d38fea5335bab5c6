// Offers the browser's time zone while the form has another one.
import {delegateEvent, dispatchInput} from './dom.js';

const form = document.getElementById('page-form');
const {timeZone} = Intl.DateTimeFormat().resolvedOptions();

function updateSuggestion() {
  const button = form.querySelector('[data-suggested-time-zone]');
  const option = [...form.elements.time_zone.options].find(({value}) => value === timeZone);
  button.hidden = option === undefined || option.selected;
  button.querySelector('span').textContent = option?.label;
}

function acceptSuggestion() {
  form.elements.time_zone.value = timeZone;
  form.elements.time_zone.focus();
  dispatchInput(form);
}

delegateEvent('input', '#page-form', updateSuggestion);
delegateEvent('click', '[data-suggested-time-zone]', acceptSuggestion);
updateSuggestion();
