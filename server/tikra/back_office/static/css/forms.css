.form {
  display: flex;
  flex-direction: column;
  gap: 18px;
}

.form,
.page > .notice:has(+ .form) {
  max-width: 680px;
}

/* Fields side by side, as far as they fit. */
.form-row {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(220px, 100%), 1fr));
  gap: 18px var(--gap);
}

.form-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  margin-top: 4px;
}

.form-section {
  margin-top: 4px;
  padding-top: 20px;
  border-top: 1px solid var(--border);
}

.disclosure summary {
  width: fit-content;
  padding-block: 4px;
  color: var(--accent-text);
  font-weight: 600;
  cursor: pointer;
}

.disclosure .form-row {
  margin-top: 14px;
}

/* Fields that do not apply to the chosen option. */
.form:has([value='account']:checked) .ticket-only,
.form:has([value='one_time']:checked) [data-field='period_interval'],
.form:has([value='one_time']:checked) [data-field='uses'] .field-description,
.form:has([data-kind='subscription']:checked) [data-field='with_ticket']:not(:has(:checked)) {
  display: none;
}

.inline-form {
  display: inline-grid;
}

.field {
  min-width: 0;
  border: 0;
}

.field-heading,
.field legend {
  display: flex;
  gap: 8px;
  align-items: baseline;
  justify-content: space-between;
  margin-bottom: 6px;
  line-height: 1.125rem;
}

.field-heading .field-description {
  flex: none;
  font-size: 0.75rem;
}

.field-control {
  position: relative;
}

.field-messages > * {
  margin-top: 6px;
}

.field-description {
  display: block;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}

.field-error {
  display: flex;
  gap: 6px;
  color: var(--error);
  font-size: 0.8125rem;
  font-weight: 600;
}

.field-error .icon {
  width: 16px;
  height: 18px;
}

.input {
  display: block;
  width: 100%;
  min-width: 0;
  height: 46px;
  padding: 0 14px;
  border: 1.5px solid transparent;
  border-radius: var(--control-radius);
  background-color: var(--input-background);
  font-size: 0.9375rem;
  transition: border-color var(--transition-duration);
}

.input::placeholder {
  color: var(--text-secondary);
  opacity: 1;
}

.input:hover {
  border-color: var(--border);
}

.input:focus-within {
  border-color: var(--accent);
  outline: 1px solid var(--accent);
  outline-offset: -2px;
  background-color: var(--surface);
}

.input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

select.input {
  padding-right: 34px;
  background-image: url('../chevron.svg');
  background-position: right 12px center;
  background-repeat: no-repeat;
  background-size: 16px;
  text-overflow: ellipsis;
  appearance: none;
}

.input:has(+ .password-toggle) {
  padding-right: 46px;
}

.password-toggle {
  position: absolute;
  inset: 0 0 0 auto;
  display: grid;
  place-items: center;
  width: 46px;
  border-radius: var(--control-radius);
  color: var(--text-secondary);
}

.password-toggle[aria-pressed='true'] .icon:first-child,
.password-toggle[aria-pressed='false'] .icon:last-child {
  display: none;
}

.options {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(220px, 100%), 1fr));
  gap: 10px var(--gap);
}

.option {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border: 1.5px solid var(--border);
  border-radius: var(--control-radius);
  font-weight: 600;
  cursor: pointer;
  transition: border-color var(--transition-duration);
}

.option:has(:checked) {
  border-color: var(--accent);
  background: color-mix(in srgb, var(--accent-background) 50%, transparent);
}

.option input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 1px 0 0;
  accent-color: var(--accent-text);
}

.search {
  position: relative;
  width: 340px;
  max-width: 100%;
}

.search .input {
  height: 44px;
  padding-left: 44px;
  background-color: var(--surface);
  font-size: 0.875rem;
  text-overflow: ellipsis;
}

.search button {
  position: absolute;
  inset: 0 auto 0 2px;
  display: grid;
  place-items: center;
  width: 44px;
  border-radius: var(--control-radius);
  color: var(--text-secondary);
}

@media (width >= 720px) {
  .card.form {
    padding: 24px;
  }
}

@media (width < 720px) {
  /* iOS zooms in on a focused field whose text is smaller. */
  .input,
  .search .input {
    font-size: 1rem;
  }

  .form-actions > * {
    flex: 1 1 auto;
  }
}
