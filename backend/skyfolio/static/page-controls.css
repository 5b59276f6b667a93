label {
  display: block;
  margin-bottom: 6px;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-card);
  background: var(--background);
  color: inherit;
  font: inherit;
}

input:focus-visible {
  outline-offset: -1px;
}

input.code {
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: 0.3em;
  text-align: center;
}

input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-error {
  margin: 8px 0 0;
  color: var(--danger);
  font-weight: 600;
}

.button {
  display: block;
  width: 100%;
  margin-top: 16px;
  padding: 14px 20px;
  border: 0;
  border-radius: var(--radius-card);
  background: var(--accent);
  color: var(--on-accent);
  font: 600 1rem/1.5 var(--font-sans);
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  opacity: 0.9;
}

.button:active {
  opacity: 0.75;
}

.button.danger {
  background: var(--danger);
}

.button.secondary {
  margin-top: 8px;
  background: var(--surface-muted);
  color: var(--text);
}
