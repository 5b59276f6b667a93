// Confirmation dialogs, file size checks, busy buttons and the warning about unsaved text.

for (const button of document.querySelectorAll('[data-opens-dialog]')) {
  button.addEventListener('click', () => button.nextElementSibling.showModal());
}

// Refusing an oversized file here saves the upload, and keeps the other chosen files.
for (const input of document.querySelectorAll('[data-max-bytes]')) {
  input.addEventListener('change', () => {
    const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
    input.setCustomValidity(isTooLarge ? input.dataset.sizeError : '');
    if (isTooLarge) {
      input.reportValidity();
    }
  });
}

function clearBusyState() {
  document.querySelector('form[aria-busy]')?.removeAttribute('aria-busy');
  document.querySelector('.submitting')?.classList.remove('submitting');
}

document.addEventListener('submit', event => {
  const form = event.target;
  if (form.method !== 'post') {
    return;
  }
  if (form.ariaBusy) {
    event.preventDefault();
    return;
  }
  form.ariaBusy = 'true';
  event.submitter?.classList.add('submitting');
});

// The Back button can restore a page in the state in which it was left.
window.addEventListener('pageshow', clearBusyState);

const editorForm = document.querySelector('form[data-unsaved]');
editorForm?.addEventListener('input', () => {
  editorForm.dataset.unsaved = 'true';
});
window.addEventListener('beforeunload', event => {
  if (editorForm?.dataset.unsaved === 'true' && !editorForm.ariaBusy) {
    event.preventDefault();
    clearBusyState();
  }
});

document.querySelector('[aria-invalid]')?.focus();
