.top-bar,
main {
  max-width: 76rem;
  margin-inline: auto;
  padding-inline: var(--space-gutter);
}

main {
  padding-bottom: var(--space-flow);
}

.top-bar {
  display: flex;
  align-items: center;
  gap: var(--space-gap);
  padding-block: var(--space-gap);
}

.top-bar > * {
  flex: none;
}

.top-bar .brand {
  flex: 1;
  font-weight: 800;
}

.doorway {
  max-width: 26rem;
  margin: 8vh auto 0;
  padding: var(--space-section);
  border: 1px solid var(--hairline-accent);
  border-radius: var(--radius-sheet);
  background: linear-gradient(var(--color-accentDeep), var(--color-card) 12rem);
}

.desk nav {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  flex-direction: column;
  gap: var(--space-gap);
  padding-block: var(--space-gap);
  background: var(--color-page);
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  padding: var(--space-tight);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-button);
  background: var(--color-card);
}

.tabs a {
  flex: auto;
  justify-content: center;
  gap: var(--space-tight);
  min-width: var(--min-touch);
  border-radius: var(--radius-row);
  color: var(--color-muted);
  font-size: var(--type-label);
  font-weight: 700;
  text-decoration: none;
}

.tabs a:hover {
  color: var(--color-text);
}

.tabs a[aria-current] {
  background: var(--fill-accent);
  color: var(--color-accentPale);
}

.tabs .badge {
  min-width: 1.5em;
  padding: 0 var(--space-tight);
  text-align: center;
}

.operator {
  display: none;
}

/* On a laptop the tabs stand in a column beside the page. */
@media (min-width: 56rem) {
  .top-bar {
    gap: var(--space-wide);
    padding-block: var(--space-gutter);
    font-size: var(--type-header);
  }

  .desk {
    display: grid;
    grid-template-columns: 12rem 1fr;
    align-items: start;
    gap: var(--space-flow);
  }

  .tabs {
    flex-direction: column;
  }

  .tabs a {
    justify-content: space-between;
    padding-inline: var(--space-wide);
    font-size: var(--type-strong);
  }

  .operator {
    display: block;
    padding-inline: var(--space-gutter);
  }
}
