/* There are three to five statistics, and the last row stretches to the full width. */
.statistics.batch-statistics {
  display: flex;
  flex-wrap: wrap;
}

.batch-statistics > * {
  flex: 1 1 min(170px, 40%);
}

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
