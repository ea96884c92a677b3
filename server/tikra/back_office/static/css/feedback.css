/* Notices, empty states, dialogs and the busy state of buttons. */

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--control-radius);
  box-shadow: inset 0 0 0 1px color-mix(in srgb, currentcolor 16%, transparent);
  font-weight: 600;
}

.notice a {
  text-decoration: underline;
}

.empty-state {
  display: flex;
  flex-direction: column;
  gap: 4px;
  align-items: center;
  justify-content: center;
  padding: 32px 20px;
  text-align: center;
}

.empty-state > .icon-tile {
  width: 56px;
  height: 56px;
  margin-bottom: 10px;
  border-radius: 18px;
}

.empty-state-title {
  font-size: 1rem;
  font-weight: 700;
}

.empty-state h1 {
  margin-bottom: 4px;
  font-size: 1.375rem;
}

.empty-state .secondary {
  max-width: 46ch;
  text-wrap: balance;
}

.empty-state > .button,
.empty-state > .form-actions {
  margin-top: 16px;
}

.dialog {
  width: 440px;
  max-width: calc(100vw - 28px);
  padding: 24px;
  border: 0;
  border-radius: 26px;
  background: var(--surface);
  box-shadow: 0 24px 64px rgb(0 0 0 / 25%);
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 500;
  text-align: left;
  white-space: normal;
  overflow-wrap: anywhere;
  transition:
    opacity var(--transition-duration),
    scale var(--transition-duration);
  @starting-style {
    opacity: 0;
    scale: 0.96;
  }
}

.dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.dialog h2 {
  margin-block: 14px 6px;
  font-size: 1.25rem;
  line-height: 1.3;
}

.dialog .form-actions {
  margin-top: 22px;
}

.dialog .button {
  flex: 1 1 auto;
}

button[aria-busy='true'] {
  cursor: progress;
  opacity: 0.8;
}

.button[aria-busy='true'] .icon {
  display: none;
}

.button[aria-busy='true']::before {
  content: '';
  flex: none;
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: rotate 700ms linear infinite;
}

@keyframes rotate {
  to {
    rotate: 1turn;
  }
}
