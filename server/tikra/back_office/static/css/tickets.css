.batch-columns {
  --columns: 340px minmax(0, 1fr);

  align-items: start;
}

.card.batch-print {
  gap: 14px;
  max-width: none;
}

.batch-print [data-field='locale'] .options {
  grid-template-columns: 1fr 1fr;
  gap: 10px;
}

.batch-usage {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.ticket-number {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

@media (width >= 720px) {
  .card.batch-print {
    padding: 20px;
  }

  .batch-usage .progress {
    display: inline-block;
    width: 72px;
    margin-right: 8px;
    vertical-align: 1px;
  }
}

@media (width < 720px) {
  .batch-statistics > :last-child:nth-child(odd) {
    grid-column: span 2;
  }

  .table .batch-service {
    flex-basis: 100%;
    color: var(--text);
    font-size: 0.875rem;
  }

  .batch-usage {
    display: flex;
    flex-basis: 100%;
    gap: 4px;
    align-items: center;
  }

  .batch-usage .progress {
    flex: 1;
    order: 1;
    margin-left: 8px;
  }
}
