/** Calls handler(element, event) for each event inside an element that matches selector. */
export function delegateEvent(type, selector, handler) {
  document.addEventListener(type, event => {
    const element = event.target.closest?.(selector);
    if (element) {
      handler(element, event);
    }
  });
}

export function parseHtml(html) {
  const template = document.createElement('template');
  template.innerHTML = html;
  return template.content;
}

/** Reports a change that a script made inside element, as typing would. */
export function dispatchInput(element) {
  element.dispatchEvent(new Event('input', {bubbles: true}));
}

export function debounce(callback, delayMs = 200) {
  let timeoutId;
  return (...callbackArguments) => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs, ...callbackArguments);
  };
}

/** category is 'message' or 'error'. */
export function showNotice(message, category = 'message') {
  const notice = document.createElement('p');
  notice.className = `notice notice-${category}`;
  notice.textContent = message;
  // A modal dialog covers the page's own container.
  const container = document.querySelector('dialog[open] .notices, body > .notices');
  container.replaceChildren(notice);
}
