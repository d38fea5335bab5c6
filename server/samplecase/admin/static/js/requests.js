import {parseHtml, showNotice} from './dom.js';

/** Its message is translated text for the administrator. */
export class RequestError extends Error {}

export function getCsrfToken() {
  return document.querySelector('meta[name=csrf-token]').content;
}

/** Returns the advice of an error page, or undefined for other content. */
export function findErrorMessage(content) {
  return content.querySelector('[data-error-message]')?.textContent;
}

/** Resolves to the response and its parsed HTML. A refused form (422) is not an error. */
export async function requestHtml(url, options = {}) {
  const headers = {'X-CSRFToken': getCsrfToken()};
  const response = await fetch(url, {...options, headers}).catch(() => {
    throw new RequestError(document.body.dataset.networkError);
  });
  if (response.redirected) {
    throw new RequestError(document.body.dataset.sessionError);
  }

  const content = parseHtml(await response.text());
  const errorMessage = findErrorMessage(content);
  if (errorMessage || !(response.ok || response.status === 422)) {
    throw new RequestError(errorMessage ?? document.body.dataset.networkError);
  }
  return {response, content};
}

export function serializeForm(form) {
  return new URLSearchParams(new FormData(form));
}

window.addEventListener('unhandledrejection', event => {
  if (event.reason instanceof RequestError) {
    event.preventDefault();
    showNotice(event.reason.message, 'error');
  }
});
