.filters-fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(210px, 100%), 1fr));
  gap: 12px;
}

.filters-actions {
  display: flex;
  gap: 8px;
  align-items: end;
}

.filters-toggle {
  display: none;
}

@media (width >= 720px) {
  .filters .input {
    height: 40px;
    border-radius: 12px;
    font-size: 0.875rem;
  }

  .filters .button {
    min-height: 40px;
    border-radius: 12px;
  }
}

@media (width < 720px) {
  .filters {
    padding-block: 0;
  }

  .filters-toggle {
    display: flex;
    gap: 10px;
    align-items: center;
    width: 100%;
    min-height: 52px;
    background: url('../chevron.svg') right center / 16px no-repeat;
    font-weight: 600;
  }

  .filters-toggle[aria-expanded='false'] + .filters-fields {
    display: none;
  }

  .filters-actions {
    padding-block: 4px 16px;
  }

  .filters-actions .button {
    flex: 1;
  }
}
