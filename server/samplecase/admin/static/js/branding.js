// Keeps the phone preview, and the page's own colors, in step with the unsaved form.
import {debounce, delegateEvent} from './dom.js';

const form = document.getElementById('page-form');

function updateImages() {
  for (const previewImage of form.querySelectorAll('[data-preview-of]')) {
    const uploadedImage = form.querySelector(`#${previewImage.dataset.previewOf} img`);
    previewImage.hidden = uploadedImage === null;
    if (uploadedImage) {
      previewImage.src = uploadedImage.src;
    }
  }
}

function updateColors() {
  const stylesheet = document.getElementById('brand-stylesheet');
  const url = new URL(stylesheet.href);
  for (const field of form.querySelectorAll('[data-color-field]')) {
    const [swatch, textInput] = field.querySelectorAll('input');
    url.searchParams.set(textInput.name, swatch.value);
  }
  stylesheet.href = url;
}

delegateEvent('input', '#page-form', updateImages);
delegateEvent('input', '[data-color-field]', debounce(updateColors, 60));
updateImages();
