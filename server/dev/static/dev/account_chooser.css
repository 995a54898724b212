.account {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 8px 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.account:hover strong {
  color: var(--accent);
}

.initial {
  display: grid;
  place-items: center;
  flex: none;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  color: #ffffff;
  font-weight: 600;
}

.teal { background: #0f766e; }
.violet { background: #6d28d9; }
.orange { background: #c2410c; }
.rose { background: #be123c; }
.green { background: #15803d; }

.identity {
  flex: 1;
  color: var(--text-muted);
  font-size: 13px;
  line-height: 1.35;
}

.identity strong {
  display: block;
  color: var(--text);
  font-size: 15px;
}

.role,
.other-account label {
  color: var(--text-muted);
  font-size: 13px;
  font-weight: 600;
}

.other-account {
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 8px;
}

.other-account label {
  grid-column: 1 / -1;
}

.other-account input {
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font-size: 16px;
}
