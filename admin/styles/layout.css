.page,
.stack,
.fact {
  display: flex;
  flex-direction: column;
}

.page {
  gap: var(--space-gutter);
}

.narrow {
  max-width: 40rem;
}

.stack {
  gap: var(--space-wide);
}

.row,
.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-tight) var(--space-gap);
}

.spread {
  justify-content: space-between;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(17rem, 100%), 1fr));
  gap: var(--space-wide);
}

.card {
  padding: var(--space-gutter);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-card);
  background: var(--color-card);
}

.card[data-urgent='true'] {
  border-color: var(--color-sos);
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
  gap: var(--space-wide);
}

.fact {
  gap: var(--space-gap);
  padding: var(--space-wide);
  border-radius: var(--radius-row);
  background: var(--color-raised);
}

/* Never cropped, as a second face may be at the edge. */
.selfie {
  width: 100%;
  aspect-ratio: 1;
  object-fit: contain;
  border-radius: var(--radius-row);
  background: var(--color-page);
}

.state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-wide);
  max-width: 24rem;
  margin: 10vh auto;
  text-align: center;
}

.badge {
  padding: 2px var(--space-gap);
  border: 1px solid;
  border-radius: var(--radius-chip);
  font-size: var(--type-label);
  font-weight: 700;
}

.banner {
  padding: var(--space-wide);
  border-style: solid;
  border-radius: var(--radius-row);
}

dialog {
  width: 26rem;
  margin: auto;
  padding: var(--space-section);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-sheet);
  background: var(--color-card);
  color: inherit;
}

dialog::backdrop {
  background: var(--color-scrim);
}

dialog h2 {
  font-size: var(--type-title);
}
