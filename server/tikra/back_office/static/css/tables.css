.table-container {
  position: relative;
  margin: 0 -4px;
  padding: 0 4px;
  overflow-x: auto;
}

.table-container:last-child {
  margin-bottom: -10px;
}

.table {
  width: 100%;
  border-collapse: collapse;
}

.table td > a:not(.link):hover {
  text-decoration: underline;
}

.cell-actions .link {
  white-space: nowrap;
}

.cell-title > a {
  font-weight: 600;
}

/* The title's link covers the whole row. */
.linked-row {
  position: relative;
}

.linked-row .cell-title > a::after {
  content: '';
  position: absolute;
  inset: 0;
}

.identifier {
  display: inline-block;
  max-width: clamp(11ch, 12vw, 18ch);
  overflow: hidden;
  text-overflow: ellipsis;
  vertical-align: bottom;
  white-space: nowrap;
}

/* A second line in a cell. */
.cell-note {
  display: block;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}

.pagination {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  padding-top: 14px;
  border-top: 1px solid var(--border);
}

.pagination > :first-child {
  margin-right: auto;
}

@media (width >= 720px) {
  .table th,
  .table td {
    padding: 0 16px 0 0;
    text-align: left;
    overflow-wrap: break-word;
  }

  .table th {
    padding-bottom: 8px;
    font-size: 0.6875rem;
    white-space: nowrap;
  }

  .table td {
    max-width: min(320px, 24vw);
    height: 45px;
    padding-block: 8px;
    border-top: 1px solid var(--border);
  }

  .table tr > :last-child {
    padding-right: 0;
  }

  .table .cell-actions {
    max-width: none;
    text-align: right;
    white-space: nowrap;
  }

  .cell-actions > :not(:first-child, dialog) {
    margin-left: 14px;
  }
}

@media (720px <= width < 1000px) {
  .table th,
  .table .nowrap,
  .table .cell-actions {
    white-space: normal;
  }
}

@media (width < 720px) {
  .table-container:first-child {
    margin-top: -10px;
  }

  .table thead {
    display: none;
  }

  .table tr {
    display: flex;
    flex-wrap: wrap;
    gap: 2px 12px;
    align-items: center;
    padding-block: 12px;
  }

  .table tr + tr {
    border-top: 1px solid var(--border);
  }

  /* Breaks the line after the title and the status. */
  .table tr::before {
    content: '';
    flex-basis: 100%;
  }

  .table td {
    padding: 0;
    color: var(--text-secondary);
    font-size: 0.8125rem;
  }

  .table td[data-label]::before {
    content: attr(data-label) ': ';
  }

  .table .cell-title {
    flex: 1 1 40%;
    order: -2;
    color: var(--text);
    font-size: 0.9375rem;
    font-weight: 600;
  }

  .table .cell-line {
    flex-basis: 100%;
  }

  .table .cell-status {
    order: -1;
  }

  .table .cell-actions {
    display: flex;
    flex-basis: 100%;
    flex-wrap: wrap;
    gap: 4px 20px;
    margin-top: 4px;
    font-size: 0.875rem;
  }

  .table .cell-actions:has(> a:only-child) {
    flex-basis: auto;
    margin: 0 0 0 auto;
  }

  .table .identifier {
    max-width: 18ch;
    color: var(--text);
  }

  .table .cell-actions:not(:has(*)) {
    display: none;
  }
}
