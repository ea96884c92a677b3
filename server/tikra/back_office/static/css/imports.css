/* The import pages: upload form, column guide, summary and errors. */

.drop-zone {
  position: relative;
  display: grid;
  place-content: center;
  min-height: 184px;
  padding: 20px;
  border: 1.5px dashed color-mix(in srgb, var(--text-secondary) 55%, transparent);
  border-radius: 16px;
  text-align: center;
  text-wrap: balance;
  transition:
    border-color var(--transition-duration),
    background-color var(--transition-duration);
}

/* The input covers the zone, so the browser handles clicks and dropped files. */
.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  font-size: 0;
  opacity: 0;
  cursor: pointer;
}

.drop-zone:has(input:hover, [data-drag-over]) {
  border-color: var(--accent);
  background: color-mix(in srgb, var(--accent-background) 40%, transparent);
}

.drop-zone:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

.drop-zone:has([aria-invalid='true']) {
  border-color: var(--error);
  outline-color: var(--error);
}

.drop-zone .icon-tile,
.import-summary .icon-tile {
  width: 52px;
  height: 52px;
  border-radius: 17px;
}

.drop-zone .icon-tile {
  margin: 0 auto 10px;
}

.drop-zone-title {
  font-size: 1rem;
  font-weight: 700;
}

.drop-zone:has(#file-name:empty) .drop-zone-selection,
.drop-zone:has(#file-name:not(:empty)) .drop-zone-prompt,
.import-upload .field-error:has(span:empty) {
  display: none;
}

.import-upload .field-error {
  margin-top: 10px;
}

.import-upload .form-actions {
  gap: 10px 16px;
  align-items: center;
  margin-top: 16px;
}

.import-progress > div {
  display: none;
  gap: 8px;
  margin-top: 16px;
  color: var(--text-secondary);
}

.card:has(.button-primary[aria-busy]) .import-progress > div {
  display: grid;
}

.import-progress strong {
  color: var(--text);
}

.import-progress .progress::before {
  content: '';
  display: block;
  width: 25%;
  height: 100%;
  border-radius: inherit;
  background: var(--accent);
  animation: import-progress 1.4s ease-in-out infinite;
}

@keyframes import-progress {
  from {
    translate: -100%;
  }
  to {
    translate: 400%;
  }
}

.import-columns {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 14px 24px;
}

.import-columns > div {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.import-columns dt {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 8px;
  align-items: center;
  min-height: 22px;
  margin-bottom: 2px;
  font-weight: 600;
}

.import-summary {
  display: flex;
  flex-wrap: wrap;
  gap: 14px 16px;
  align-items: center;
}

.import-summary-text {
  flex: 1 1 180px;
}

.import-summary h2 {
  font-size: 1.125rem;
}

.import-summary .form-actions {
  margin-top: 0;
}

.import-ignored-columns {
  display: flex;
  gap: 8px;
  margin-top: 16px;
  padding-top: 14px;
  border-top: 1px solid var(--border);
}

.import-causes {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(280px, 100%), 1fr));
  gap: 10px;
}

.import-causes a {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 2px 8px;
  align-content: start;
  align-items: center;
  height: 100%;
  padding: 12px 14px;
  border: 1.5px solid var(--border);
  border-radius: var(--control-radius);
  transition: border-color var(--transition-duration);
}

.import-causes a:is(:hover, [aria-current]) {
  border-color: var(--accent);
}

.import-causes :is(strong, .field-description) {
  grid-column: 1 / -1;
}

.import-error-links {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 20px;
}

.import-value {
  display: inline-block;
  max-width: 100%;
  margin-block: 2px;
  padding: 1px 6px;
  border-radius: 6px;
  background: var(--input-background);
  color: var(--text);
}

@media (prefers-reduced-motion: reduce) {
  .import-progress .progress {
    display: none;
  }
}

@media (width >= 720px) {
  .import-error-links {
    margin-left: auto;
  }

  .import-cell-line {
    min-width: 6.5rem;
  }
}

@media (width < 1180px) {
  .import-columns {
    grid-template-columns: 1fr 1fr;
  }
}

@media (width < 720px) {
  .import-columns {
    grid-template-columns: 1fr;
    gap: 10px;
  }

  .import-summary .form-actions,
  .import-cell-line {
    flex-basis: 100%;
  }

  .import-cell-line .cell-note {
    display: inline;
  }

  .import-cell-line .cell-note::before {
    content: '· ';
  }
}
