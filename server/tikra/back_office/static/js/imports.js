// The upload form: shows the chosen file, and refuses an oversized one before it is sent.

function displaySelection(input) {
  const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
  if (isTooLarge) {
    input.value = '';
  }
  input.setAttribute('aria-invalid', String(isTooLarge));
  document.getElementById('file-error').textContent = isTooLarge
    ? input.dataset.tooLargeMessage
    : '';
  document.getElementById('file-name').textContent = input.files[0]?.name ?? '';
}

function initializeFileInput(input) {
  input.addEventListener('change', () => displaySelection(input));
  for (const eventName of ['dragenter', 'dragleave', 'drop']) {
    input.addEventListener(eventName, () => {
      input.toggleAttribute('data-drag-over', eventName === 'dragenter');
    });
  }
  // After Back, a browser restores the selection but cannot send a file that has been edited since.
  window.addEventListener('pagehide', () => {
    input.value = '';
    displaySelection(input);
  });
}

document.querySelectorAll('.drop-zone input').forEach(initializeFileInput);
