.decision-page {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
  gap: 0 1rem;
  max-width: 70rem;
}

.decision-page section {
  margin-bottom: 1rem;
  padding: 1rem;
  border: 1px solid var(--border-color);
  border-radius: 12px;
  overflow-wrap: anywhere;
}

.decision-page h2 {
  margin: 0 0 0.75rem;
}

.decision-page blockquote {
  margin: 0 0 0.75rem;
  padding: 0.75rem;
  border: 0;
  border-radius: 8px;
  background: var(--darkened-bg);
  color: var(--body-fg);
  font-size: 0.9375rem;
  white-space: pre-wrap;
}

.decision-page .muted,
.decision-page .helptext {
  color: var(--body-quiet-color);
}

.decision-page .tag {
  padding: 0.125rem 0.5rem;
  border: 1px solid var(--border-color);
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
}

.decision-page .photos,
.decision-page .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}

.decision-page img {
  max-width: 100%;
  max-height: 12rem;
  border-radius: 8px;
}

.decision-page label {
  font-weight: 600;
}

.decision-page textarea {
  box-sizing: border-box;
  width: 100%;
  margin: 0.5rem 0;
}

.decision-page button {
  min-height: 44px;
  padding: 0 1rem;
  border: 1px solid var(--border-color);
  border-radius: 8px;
  background: var(--darkened-bg);
  color: var(--body-fg);
  font-weight: 600;
  cursor: pointer;
}

.decision-page button[value='hide'],
.decision-page button[value='suspend'] {
  border-color: transparent;
  background: var(--delete-button-bg);
  color: var(--button-fg);
}
