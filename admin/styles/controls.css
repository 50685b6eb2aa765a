button,
input {
  font: inherit;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-gap);
  min-width: var(--min-touch);
  min-height: var(--min-touch);
  padding: var(--space-tight) var(--space-gutter);
  border: 1px solid transparent;
  border-radius: var(--radius-row);
  background: none;
  color: var(--color-accentPale);
  font-size: var(--type-strong);
  font-weight: 700;
  cursor: pointer;
}

.button.primary {
  background: var(--color-accentPale);
  color: var(--color-onAccentPale);
}

.button.secondary {
  border-color: var(--hairline-accent);
}

.button.destructive {
  border-color: var(--hairline-bad);
  background: var(--fill-bad);
  color: var(--color-bad);
}

.button.link {
  padding-inline: var(--space-tight);
}

.button:hover {
  filter: brightness(1.15);
}

.button:active,
.button:disabled {
  opacity: 0.6;
}

.button:disabled {
  filter: none;
  cursor: default;
}

.actions,
.field-and-button {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-gap);
}

.tiles .actions > .button,
dialog .actions > .button {
  flex: auto;
}

.field-and-button {
  align-items: start;
}

.field-and-button .field {
  flex: 1 1 16rem;
}

@media (max-width: 36rem) {
  .actions > .button {
    flex: auto;
  }

  .field-and-button > .button {
    width: 100%;
  }
}

/* Beside its field, a button sits level with the box and not with the label. */
@media not (max-width: 36rem) {
  .field-and-button > .button {
    margin-top: calc(1.25rem + var(--space-tight));
  }
}

.field {
  display: flex;
  flex-direction: column;
  gap: var(--space-tight);
  border: 0;
}

.field > label[for],
legend {
  color: var(--color-muted);
  font-size: var(--type-label);
  font-weight: 700;
  line-height: 1.25rem;
}

legend {
  margin-bottom: var(--space-gap);
}

.text-box,
.choice {
  min-height: var(--min-touch);
  padding-inline: var(--space-wide);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-row);
  background: var(--color-page);
}

/* Safari on an iPhone zooms in on a field whose text is any smaller. */
.text-box {
  color: inherit;
  font-size: var(--type-button);
}

.text-box:focus-visible {
  outline-offset: -1px;
}

.text-box[aria-invalid='true'] {
  border-color: var(--color-bad);
  outline-color: var(--color-bad);
}

.field-note {
  color: var(--color-muted);
  font-size: var(--type-label);
}

.field-note.problem {
  color: var(--color-bad);
}

.choices {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7.5rem, 1fr));
  gap: var(--space-tight);
}

.choice {
  display: flex;
  align-items: center;
  gap: var(--space-gap);
  accent-color: var(--color-accentPale);
  cursor: pointer;
}

.choice:has(:checked) {
  border-color: var(--hairline-accent);
  background: var(--fill-accent);
  color: var(--color-accentPale);
}

.spinner {
  flex: none;
  width: 1em;
  height: 1em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  .spinner {
    animation: spin 0.8s linear infinite;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
