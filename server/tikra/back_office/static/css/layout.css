/* The page frame, its header and its cards. */

.workspace {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
  min-height: 100dvh;
  background: linear-gradient(var(--sidebar) 0 0) 0 0 / 232px 100% no-repeat;
}

.page {
  display: flex;
  flex-direction: column;
  gap: var(--gap);
  width: 100%;
  max-width: 1360px;
  margin-inline: auto;
  padding: 28px 32px 48px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 24px;
  align-items: center;
  justify-content: space-between;
}

.page-heading {
  flex: 1 1 260px;
}

.page-subtitle {
  margin-top: 2px;
  color: var(--text-secondary);
  font-size: 0.9375rem;
}

.page-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.page-subtitle:empty,
.page-actions:empty {
  display: none;
}

.breadcrumbs {
  display: flex;
  flex-wrap: wrap;
  gap: 0 6px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  line-height: 1.5rem;
}

.breadcrumbs a:hover {
  color: var(--text);
  text-decoration: underline;
}

.card {
  min-width: 0;
  padding: 20px;
  border-radius: var(--card-radius);
  background: var(--surface);
}

.card-header {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 12px;
  align-items: center;
  margin-bottom: 10px;
}

.card-header > .link {
  margin-left: auto;
}

/* Cards side by side. A page can set --columns to change the proportions. */
.columns {
  display: grid;
  grid-template-columns: var(--columns, 1fr 1fr);
  gap: var(--gap);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--gap);
  min-width: 0;
}

.standalone {
  display: flex;
  flex-direction: column;
  gap: 20px;
  justify-content: center;
  max-width: 460px;
  min-height: 100dvh;
  margin-inline: auto;
  padding: 24px 16px 10vh;
}

.standalone-header {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 8px;
}

.standalone .form-actions {
  width: 100%;
}

.standalone .button {
  flex: 1 1 auto;
  min-height: 48px;
}

.standalone-note {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  text-align: center;
  text-wrap: balance;
}

/* The dark surface is close to the background tint, so controls on the tint get an outline. */
@media (prefers-color-scheme: dark) {
  .page-actions :is(.input, .button:not(.button-primary)) {
    box-shadow: 0 0 0 1px rgb(255 255 255 / 10%);
  }
}

@media (width < 1000px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 1180px) {
  .workspace {
    display: block;
    background: none;
  }
}

@media (width < 720px) {
  :root {
    --gap: 12px;
  }

  .page {
    padding: 20px 14px 40px;
  }

  .page-actions {
    width: 100%;
    gap: 8px;
  }

  .page-actions > * {
    flex: 1 1 auto;
  }

  .card {
    padding: 16px;
  }
}
