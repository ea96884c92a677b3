// Behaviour that templates request through data attributes, and the busy state of forms.

function addClickListener(selector, listener) {
  document.addEventListener('click', (event) => {
    const element = event.target.closest(selector);
    if (element) {
      listener(element);
    }
  });
}

addClickListener('[data-opens-dialog]', (button) => {
  document.getElementById(button.dataset.opensDialog).showModal();
});

addClickListener('[data-navigates-back]', () => history.back());

addClickListener('[data-toggles-password]', (button) => {
  const input = document.getElementById(button.dataset.togglesPassword);
  const wasHidden = input.type === 'password';
  input.type = wasHidden ? 'text' : 'password';
  button.setAttribute('aria-pressed', String(wasHidden));
});

addClickListener('[data-toggles-expanded]', (button) => {
  button.setAttribute('aria-expanded', String(button.getAttribute('aria-expanded') !== 'true'));
});

addClickListener('[data-copies]', async (button) => {
  const source = document.getElementById(button.dataset.copies);
  // The selection lets the user copy by hand if the browser refuses clipboard access.
  getSelection().selectAllChildren(source);
  await navigator.clipboard.writeText(source.textContent);
  button.lastElementChild.textContent = button.dataset.copiedLabel;
});

document.addEventListener('submit', (event) => {
  const form = event.target;
  // A half-typed date would be sent as empty, which an optional field accepts.
  const unreadableInput = [...form.elements].find((element) => element.validity.badInput);
  if (unreadableInput) {
    event.preventDefault();
    unreadableInput.reportValidity();
    return;
  }
  if (form.method !== 'post' || event.submitter?.formMethod === 'dialog') {
    return;
  }
  if (form.querySelector('button[aria-busy]')) {
    event.preventDefault();
    return;
  }
  event.submitter?.setAttribute('aria-busy', 'true');
});

// The back-forward cache restores a page with its buttons still busy.
window.addEventListener('pageshow', () => {
  for (const button of document.querySelectorAll('button[aria-busy]')) {
    button.removeAttribute('aria-busy');
  }
});

document.querySelector('[aria-invalid="true"]')?.focus();
