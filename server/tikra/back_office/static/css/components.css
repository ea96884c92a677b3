/* Buttons, links, badges, statistics and other small parts. */

.variant-success {
  background: var(--success-background);
  color: var(--success);
}

.variant-warning {
  background: var(--warning-background);
  color: var(--warning);
}

.variant-error {
  background: var(--error-background);
  color: var(--error);
}

.variant-accent {
  background: var(--accent-background);
  color: var(--accent-text);
}

.variant-neutral {
  background: var(--input-background);
  color: var(--text-secondary);
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 13px;
}

.icon-tile .icon {
  width: 55%;
  height: 55%;
}

.badge {
  display: inline-block;
  padding: 2px 9px;
  border-radius: 11px;
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}

.button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 6px 16px;
  border-radius: var(--control-radius);
  background: var(--button-background, var(--surface));
  font-weight: 600;
  text-align: center;
  transition:
    filter var(--transition-duration),
    scale var(--transition-duration);
}

.card,
.dialog {
  --button-background: var(--input-background);
}

.button:hover {
  filter: contrast(0.92);
}

.button:active {
  scale: 0.98;
}

.button-primary {
  background: var(--primary);
  color: var(--primary-text);
}

.button-destructive {
  background: var(--destructive);
  color: #fff;
}

.button-small {
  gap: 4px;
  min-height: 36px;
  padding-inline: 12px;
  border-radius: 11px;
}

.button-small .icon {
  width: 14px;
  height: 14px;
}

.link {
  display: inline-block;
  padding-block: 2px;
  color: var(--accent-text);
  font-weight: 600;
}

.secondary-link {
  color: var(--text-secondary);
}

.link:hover {
  text-decoration: underline;
}

.statistics {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: var(--gap);
}

.statistic {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}

a.statistic:hover {
  box-shadow: 0 0 0 2px var(--track);
}

.statistic-label {
  display: block;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.statistic strong {
  font-size: 1.75rem;
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.025em;
}

.progress {
  display: block;
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--track);
  appearance: none;
}

.progress::-webkit-progress-bar {
  background: none;
}

.progress::-webkit-progress-value {
  border-radius: 4px;
  background: var(--progress-color, var(--accent));
}

.progress::-moz-progress-bar {
  border-radius: 4px;
  background: var(--progress-color, var(--accent));
}

.secret {
  padding: 14px 16px;
  border-radius: var(--control-radius);
  background: var(--input-background);
  font-size: 0.9375rem;
  user-select: all;
}

.form > .description-list:first-of-type {
  margin-block: -10px;
}

.description-list > div {
  display: flex;
  gap: 16px;
  justify-content: space-between;
  padding-block: 10px;
}

.description-list > div + div {
  border-top: 1px solid var(--border);
}

.description-list dt {
  flex: none;
  max-width: 55%;
  color: var(--text-secondary);
}

.description-list dd {
  font-weight: 600;
  text-align: right;
}

@media (width < 900px) {
  .statistics {
    grid-auto-flow: row;
    grid-template-columns: 1fr 1fr;
  }
}

@media (width < 720px) {
  .statistic {
    position: relative;
    align-items: stretch;
  }

  .statistic > :first-child {
    display: grid;
    align-content: space-between;
  }

  .statistic strong {
    font-size: 1.375rem;
    line-height: 2rem;
  }

  .statistic .icon-tile {
    position: absolute;
    right: 14px;
    bottom: 16px;
    width: 32px;
    height: 32px;
    border-radius: 10px;
  }

  .button-small {
    min-height: 44px;
  }

  /* A 44 px touch target that takes no more room than the text. */
  .link {
    margin-block: -10px;
    padding-block: 12px;
  }
}
