.customer-columns {
  --columns: minmax(380px, 2fr) 3fr;
}

.balance {
  --progress-color: var(--success);
  display: flex;
  flex-wrap: wrap;
  gap: 2px 10px;
  align-items: center;
}

.balance-unavailable {
  --progress-color: var(--text-secondary);
}

.balance .progress {
  width: 84px;
}

.customer-code {
  display: flex;
  gap: 16px;
  align-items: center;
  padding-block: 14px;
  scroll-margin-block: 100vh 16px;
}

.card-header + .customer-code {
  padding-top: 4px;
}

.customer-code:last-child {
  padding-bottom: 0;
}

.customer-code + .customer-code {
  border-top: 1px solid var(--border);
}

.customer-code-text {
  display: grid;
  flex: 1;
  gap: 3px;
  justify-items: start;
}

.customer-code-value {
  font-size: 0.9375rem;
}

.qr-code + .customer-code-text .customer-code-value {
  font-weight: 700;
}

/* The code that was searched for. */
.customer-code:target .customer-code-value {
  border-radius: 3px;
  background: var(--warning-background);
  box-shadow: 0 0 0 2px var(--warning-background);
}

.customer-code-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 14px;
  margin-top: 4px;
}

/* The white padding is the quiet zone, which a scanner also needs in dark mode. */
.qr-code {
  flex: none;
  padding: 10px;
  border-radius: 12px;
  background: #fff;
  box-shadow: 0 0 0 1px var(--border);
}

@media (width < 400px) {
  .customer-code:has(.qr-code) {
    flex-direction: column;
    align-items: start;
  }
}
