import {delegateEvent} from './dom.js';
import {requestHtml} from './requests.js';

const POLL_INTERVAL_MS = 500;
const MEGABYTE = 1024 * 1024;

function listFiles(container) {
  return [...(container?.querySelectorAll('input[type=file]') ?? [])].flatMap(({files}) => [
    ...files,
  ]);
}

function showSelection(drop) {
  const files = listFiles(drop);
  const countText = drop.dataset.countMessage.replace('{count}', files.length);
  drop.querySelector('.file-drop-selection').textContent =
    files.length > 1 ? countText : (files[0]?.name ?? '');

  const form = drop.closest('form');
  form.querySelector('[data-upload-error]').textContent = '';
  if (form.dataset.jobUrl && files.length > 0) {
    form.requestSubmit();
  }
}

/** Refuses a file past its limit before any byte is sent. */
function validateSelection(form) {
  if (listFiles(form).length === 0) {
    throw new Error(form.dataset.emptyMessage);
  }
  for (const drop of form.querySelectorAll('[data-file-drop]')) {
    const largeFile = listFiles(drop).find(({size}) => size > drop.dataset.maxMegabytes * MEGABYTE);
    if (largeFile) {
      throw new Error(`${largeFile.name}: ${drop.dataset.limitMessage}`);
    }
  }
}

async function postFile(url, file) {
  const body = new FormData();
  if (file) {
    body.append('file', file, file.webkitRelativePath || file.name);
  }
  const {response} = await requestHtml(url, {method: 'POST', body});
  return response;
}

async function createJob(form) {
  const [spreadsheet] = listFiles(form.querySelector('[data-file-drop=spreadsheet]'));
  const response = await postFile(location.pathname, spreadsheet);
  return response.headers.get('Location');
}

/** Sends one file in each request, so that thousands of photos stay within the request limits. */
async function uploadFiles(form, progress) {
  const jobUrl = form.dataset.jobUrl ?? (await createJob(form));
  const photoFiles = listFiles(form.querySelector('[data-file-drop=photos]'));
  for (const [index, file] of photoFiles.entries()) {
    await postFile(`${jobUrl}/photos`, file);
    progress.value = (index + 1) / photoFiles.length;
  }
  return jobUrl;
}

function setUploading(form, isUploading) {
  form.toggleAttribute('data-uploading', isUploading);
  form.querySelector('[data-upload-progress]').hidden = !isUploading;
  for (const control of form.querySelectorAll('button, input[type=file]')) {
    control.disabled = isUploading;
  }
}

async function submitUpload(form, event) {
  event.preventDefault();
  const errorOutput = form.querySelector('[data-upload-error]');
  errorOutput.textContent = '';
  try {
    validateSelection(form);
    setUploading(form, true);
    form.action = `${await uploadFiles(form, form.querySelector('progress'))}/check`;
  } catch (error) {
    errorOutput.textContent = error.message;
    return;
  } finally {
    setUploading(form, false);
  }
  form.submit();
}

async function pollProgress(container) {
  let isRunning = true;
  try {
    const {response, content} = await requestHtml(container.dataset.progressUrl);
    isRunning = response.status !== 204;
    // Replacing an unchanged bar would restart its animation.
    if (isRunning && !content.firstElementChild.isEqualNode(container.firstElementChild)) {
      container.replaceChildren(content);
    }
  } finally {
    if (isRunning) {
      setTimeout(pollProgress, POLL_INTERVAL_MS, container);
    } else {
      location.reload();
    }
  }
}

delegateEvent('change', '[data-file-drop]', showSelection);
delegateEvent('submit', '[data-import-upload]', submitUpload);
delegateEvent('change', '[data-read-option]', option => option.closest('form').requestSubmit());
window.addEventListener('beforeunload', event => {
  if (document.querySelector('[data-uploading]')) {
    event.preventDefault();
  }
});
document.querySelectorAll('[data-progress-url]').forEach(container => pollProgress(container));
