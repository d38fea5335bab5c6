// Uploads the chosen or dropped files one at a time, each with a row in the upload queue.
import {delegateEvent, parseHtml, showNotice} from './dom.js';
import {findErrorMessage, getCsrfToken, RequestError, requestHtml} from './requests.js';

const queue = document.getElementById('upload-queue');
const dropOverlay = document.getElementById('drop-overlay');
const percentFormat = new Intl.NumberFormat(document.documentElement.lang, {style: 'percent'});
let lastUpload = Promise.resolve();

/** The server refused the file itself, so a retry cannot succeed. */
class RefusedFileError extends RequestError {}

/** Refuses a file before any of its bytes are sent. */
function validateFile(file) {
  const {accept, maxBytes, typeMessage, sizeMessage} = queue.dataset;
  if (!accept.split(',').some(extension => file.name.toLowerCase().endsWith(extension))) {
    throw new RefusedFileError(typeMessage);
  }
  if (file.size > Number(maxBytes)) {
    throw new RefusedFileError(sizeMessage);
  }
}

function createResponseError(request) {
  const {networkError, sessionError} = document.body.dataset;
  // Only the sign-in page, after a redirect, answers with 200.
  if (request.status === 200) {
    return new RequestError(sessionError);
  }
  const message = findErrorMessage(parseHtml(request.response));
  return request.status === 422
    ? new RefusedFileError(message)
    : new RequestError(message ?? networkError);
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
function sendFile(file, {signal, onProgress}) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', `${queue.dataset.url}?${new URLSearchParams({name: file.name})}`);
    request.setRequestHeader('Content-Type', 'application/octet-stream');
    request.setRequestHeader('X-CSRFToken', getCsrfToken());
    request.upload.addEventListener('progress', ({loaded, total}) => onProgress(loaded / total));
    request.addEventListener('loadend', () =>
      request.status === 204 ? resolve() : reject(createResponseError(request)),
    );
    signal.addEventListener('abort', () => request.abort());
    request.send(file);
  });
}

/** state is 'active', 'done' or 'failed'. */
function showState(row, state, message) {
  row.dataset.state = state;
  row.setAttribute('aria-busy', state === 'active');
  row.querySelector('[data-status]').textContent = message;
}

function showProgress(row, fraction) {
  row.querySelector('progress').value = fraction;
  const message = fraction < 1 ? percentFormat.format(fraction) : queue.dataset.savingMessage;
  showState(row, 'active', message);
}

/** Shows the upload's result without losing what was typed on the page. */
async function reloadContents() {
  const {content} = await requestHtml(location.href);
  const contents = document.querySelector('[data-upload-target]');
  contents.replaceWith(content.getElementById(contents.id));
}

async function uploadFile(file, row, signal) {
  try {
    signal.throwIfAborted();
    validateFile(file);
    await sendFile(file, {signal, onProgress: fraction => showProgress(row, fraction)});
    showState(row, 'done', queue.dataset.doneMessage);
    await reloadContents().catch(error => showNotice(error.message, 'error'));
  } catch (error) {
    showState(row, 'failed', error.message);
    row.querySelector('[data-retry]').hidden = error instanceof RefusedFileError;
  }
}

function enqueueFile(file) {
  const row = document.getElementById('upload-row').content.firstElementChild.cloneNode(true);
  const abortController = new AbortController();
  row.querySelector('[data-file-name]').textContent = file.name;
  row.addEventListener('click', ({target}) => {
    if (target.closest('[data-remove-upload]')) {
      abortController.abort();
      row.remove();
    } else if (target.closest('[data-retry]')) {
      row.remove();
      enqueueFile(file);
    }
  });
  queue.append(row);
  lastUpload = lastUpload.then(() => uploadFile(file, row, abortController.signal));
}

function uploadDroppedFiles(event) {
  event.preventDefault();
  dropOverlay.hidden = true;
  const files = [...event.dataTransfer.files];
  const acceptsSeveral = document.querySelector('[data-upload-input]').multiple;
  (acceptsSeveral ? files : files.slice(0, 1)).forEach(enqueueFile);
}

delegateEvent('change', '[data-upload-input]', input => {
  [...input.files].forEach(enqueueFile);
  input.value = '';
});
document.addEventListener('dragenter', ({dataTransfer}) => {
  dropOverlay.hidden = !dataTransfer.types.includes('Files');
});
dropOverlay.addEventListener('dragover', event => event.preventDefault());
dropOverlay.addEventListener('dragleave', () => (dropOverlay.hidden = true));
dropOverlay.addEventListener('drop', uploadDroppedFiles);
