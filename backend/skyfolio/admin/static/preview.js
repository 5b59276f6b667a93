// Keeps the phone preview in step with the editor. The server renders the Markdown.

const DEBOUNCE_MS = 250;

const form = document.querySelector('form[data-preview-url]');
let debounceTimer;
let abortController;

async function updateRenderedPreview() {
  abortController?.abort();
  abortController = new AbortController();
  const { signal } = abortController;
  const errorElement = document.getElementById('preview-error');
  const textEntries = [...new FormData(form)].filter(([, value]) => typeof value === 'string');
  try {
    const response = await fetch(form.dataset.previewUrl, {
      method: 'POST',
      body: new URLSearchParams(textEntries),
      // A redirect leads to the sign-in page, because the session has ended.
      redirect: 'error',
      signal,
    });
    if (response.ok) {
      document.getElementById('rendered-preview').innerHTML = await response.text();
    }
    errorElement.hidden = response.ok;
  } catch {
    errorElement.hidden = signal.aborted;
  }
}

function updatePreview({ target: input }) {
  const { previewImage, previewText } = input.dataset;
  if (previewText) {
    document.getElementById(previewText).textContent = input.value;
  } else if (previewImage && input.files[0]) {
    document.getElementById(previewImage).src = URL.createObjectURL(input.files[0]);
  } else {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(updateRenderedPreview, DEBOUNCE_MS);
  }
}

form?.addEventListener('input', updatePreview);
