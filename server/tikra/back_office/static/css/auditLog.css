.audit-events {
  margin-top: -12px;
}

.audit-events:last-child {
  margin-bottom: -12px;
}

.audit-events li {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  gap: 2px 14px;
  padding-block: 12px;
}

.audit-events li + li {
  border-top: 1px solid var(--border);
}

.audit-events .icon-tile {
  grid-row: span 2;
  width: 32px;
  height: 32px;
  border-radius: 10px;
}

.audit-events time {
  padding-top: 7px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.audit-sentence {
  padding-top: 6px;
}

.audit-sentence :is(strong, a) {
  font-weight: 700;
}

.audit-sentence a {
  display: inline-block;
  color: var(--accent-text);
  text-decoration: underline var(--accent-muted);
  text-underline-offset: 3px;
}

.audit-detail {
  display: inline-block;
  margin: 6px 2px 0 0;
  padding: 2px 9px;
  border-radius: 8px;
  background: var(--input-background);
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.audit-detail span {
  color: var(--text);
}

@media (width < 720px) {
  .audit-events li {
    grid-template-columns: auto minmax(0, 1fr);
    column-gap: 12px;
  }

  .audit-sentence,
  .audit-events time {
    padding-top: 0;
  }
}
