/* The sidebar, which becomes a top bar with a drawer on narrow screens, and tabs. */

.skip-link {
  position: fixed;
  top: 12px;
  left: 12px;
  z-index: 2;
}

.skip-link:not(:focus) {
  opacity: 0;
  pointer-events: none;
}

.sidebar {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  background: var(--sidebar);
  color: #fff;
}

.brand {
  display: flex;
  gap: 12px;
  align-items: center;
}

.brand strong {
  display: block;
  font-size: 1.25rem;
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.025em;
}

.brand small {
  display: block;
  color: var(--sidebar-text);
  font-size: 0.75rem;
  font-weight: 600;
}

.brand-large strong {
  font-size: 1.875rem;
}

.brand-large small {
  color: var(--accent-text);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.navigation {
  flex-direction: column;
  gap: 20px;
  justify-content: space-between;
  margin: 0;
  padding: 4px 14px 18px;
  border: 0;
  background: var(--sidebar);
  color: var(--sidebar-text);
}

.navigation-group {
  display: grid;
  gap: 3px;
}

.navigation-link {
  display: flex;
  gap: 12px;
  align-items: center;
  width: 100%;
  min-height: 42px;
  padding: 0 12px;
  border-radius: 12px;
  font-weight: 600;
  text-align: left;
  transition: background-color var(--transition-duration);
}

.navigation-link:hover {
  background: rgb(255 255 255 / 7%);
  color: #fff;
}

.navigation-link[aria-current] {
  background: rgb(255 255 255 / 15%);
  color: #fff;
}

.menu-button {
  display: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  background: rgb(255 255 255 / 10%);
}

.tabs {
  display: flex;
  width: fit-content;
  padding: 3px;
  border-radius: var(--control-radius);
  background: var(--track);
}

.tabs a {
  display: grid;
  place-items: center;
  min-height: 38px;
  padding: 0 14px;
  border-radius: 11px;
  font-weight: 600;
  white-space: nowrap;
}

.tabs a[aria-current] {
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(0 0 0 / 10%);
}

@media (width >= 1180px) {
  .sidebar {
    flex-direction: column;
    height: 100dvh;
  }

  .sidebar .brand {
    margin: 24px 22px 20px;
  }

  .navigation {
    position: static;
    display: flex;
    flex: 1;
    width: auto;
  }
}

@media (width < 1180px) {
  html {
    scroll-padding-top: 76px;
  }

  .sidebar {
    align-items: center;
    justify-content: space-between;
    padding: 10px 14px;
  }

  .menu-button {
    display: grid;
  }

  .navigation {
    inset: 0 0 0 auto;
    width: min(280px, 82vw);
    height: 100dvh;
    padding-top: 14px;
    transition: translate var(--transition-duration) ease-out;
  }

  .navigation:popover-open {
    display: flex;
    @starting-style {
      translate: 100%;
    }
  }

  .navigation::backdrop {
    background: rgb(0 0 0 / 50%);
  }

  .navigation-link {
    min-height: 44px;
  }
}

@media (width < 360px) {
  .brand-large {
    gap: 10px;
  }

  .brand-large img {
    width: 44px;
    height: 44px;
  }

  .brand-large strong {
    font-size: 1.5rem;
  }

  .tabs a {
    padding-inline: 12px;
  }
}
