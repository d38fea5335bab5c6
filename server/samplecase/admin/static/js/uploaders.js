import {delegateEvent, dispatchInput} from './dom.js';
import {requestHtml} from './requests.js';

const queuedFilesByUploader = new Map();
let draggedItem = null;

async function uploadFile(uploader, file) {
  const body = new FormData();
  body.append('file', file);
  const {content} = await requestHtml(uploader.dataset.url, {method: 'POST', body});

  const list = uploader.querySelector('[data-items]');
  const mediaId = content.querySelector('input').value;
  if (!uploader.hasAttribute('data-multiple')) {
    list.replaceChildren(content);
  } else if (!list.querySelector(`input[value="${mediaId}"]`)) {
    list.append(content);
  }
  dispatchInput(list);
}

/** Uploads in sequence, which keeps the order. A refused file does not stop the others. */
async function uploadFiles(uploader, files) {
  if (queuedFilesByUploader.has(uploader)) {
    queuedFilesByUploader.get(uploader).push(...files);
    return;
  }
  const errorOutput = uploader.querySelector('[data-upload-errors]');
  errorOutput.textContent = '';
  queuedFilesByUploader.set(uploader, files);
  uploader.setAttribute('aria-busy', true);
  while (files.length > 0) {
    const file = files.shift();
    await uploadFile(uploader, file).catch(error => {
      errorOutput.append(`${file.name}: ${error.message}\n`);
    });
  }
  uploader.removeAttribute('aria-busy');
  queuedFilesByUploader.delete(uploader);
}

function moveDraggedItem(uploader, event) {
  event.preventDefault();
  const targetItem = event.target.closest('[data-item]');
  if (!targetItem || targetItem === draggedItem || !uploader.contains(draggedItem)) {
    return;
  }
  const items = [...targetItem.parentElement.children];
  if (items.indexOf(draggedItem) < items.indexOf(targetItem)) {
    targetItem.after(draggedItem);
  } else {
    targetItem.before(draggedItem);
  }
  dispatchInput(draggedItem);
}

delegateEvent('change', '[data-uploader]', (uploader, {target}) => {
  uploadFiles(uploader, [...target.files]);
  target.value = '';
});
delegateEvent('drop', '[data-uploader]', (uploader, event) => {
  event.preventDefault();
  if (draggedItem === null) {
    uploadFiles(uploader, [...event.dataTransfer.files]);
  }
});
delegateEvent('dragstart', '[data-uploader] [data-item]', item => (draggedItem = item));
delegateEvent('dragover', '[data-uploader]', moveDraggedItem);
document.addEventListener('dragend', () => (draggedItem = null));
