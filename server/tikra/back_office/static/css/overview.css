.overview-charts {
  --columns: minmax(0, 15fr) minmax(0, 8fr);
}

.chart-card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  grid-template-rows: auto 1fr;
  gap: 8px;
}

.chart-card .empty-state {
  padding-block: 20px;
}

.hour-chart {
  display: flex;
  gap: min(14px, 2%);
  min-height: 160px;
  color: var(--text-secondary);
  font-size: 0.75rem;
}

.hour-chart:has(> :nth-child(13)) {
  gap: min(6px, 1%);
}

.hour-chart li {
  container-type: inline-size;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 4px;
  align-items: center;
}

.hour-chart svg {
  flex: 1 1 0;
  width: 100%;
  min-height: 0;
  overflow: visible;
}

.hour-chart rect {
  fill: var(--accent-muted);
}

.hour-chart .empty-bar {
  fill: var(--track);
}

.hour-chart .current-hour rect {
  fill: var(--accent);
}

.hour-chart text {
  fill: currentcolor;
  font-size: clamp(0.625rem, 46cqi, 0.75rem);
  text-anchor: middle;
}

.hour-label {
  white-space: nowrap;
}

/* Narrow bars have room for fewer labels. */
@container (width < 34px) {
  li:not(:nth-last-child(3n + 1)) > .hour-label {
    visibility: hidden;
  }
}

@container (width < 16px) {
  li:not(.peak-hour) > svg > text {
    display: none;
  }
}

@container (width < 11px) {
  li:not(:nth-last-child(6n + 1)) > .hour-label {
    visibility: hidden;
  }
}

.site-totals {
  display: grid;
  gap: 14px;
  align-content: start;
  max-height: 236px;
  margin: 0 -4px -16px;
  padding: 6px 4px 20px;
  overflow-y: auto;
  /* The fade shows that more sites follow. */
  mask-image: linear-gradient(to top, transparent, #000 20px);
}

.site-totals a {
  display: flex;
  gap: 12px;
  justify-content: space-between;
  padding-block: 2px 6px;
}

.site-totals a:hover span {
  text-decoration: underline;
}

.site-totals strong {
  flex: none;
  font-weight: 700;
}

.connection-live,
.connection-lost {
  display: none;
}

.connection-live::before,
.connection-lost::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 5px;
  border-radius: 50%;
  background: currentcolor;
}

[data-connection='live'] .connection-live,
[data-connection='lost'] .connection-lost {
  display: inline-block;
}

.setup-steps {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(210px, 100%), 1fr));
  gap: 12px;
  margin-top: 14px;
}

.setup-steps a {
  display: flex;
  gap: 12px;
  align-items: center;
  height: 100%;
  padding: 12px;
  border: 1.5px solid var(--border);
  border-radius: 16px;
  font-weight: 600;
  transition: border-color var(--transition-duration);
}

.setup-steps a:hover {
  border-color: var(--accent);
}

@media (prefers-reduced-motion: no-preference) {
  .new-row {
    animation: highlight 1.5s ease-out;
  }
}

@keyframes highlight {
  from {
    background: var(--accent-background);
  }
}
