/* Buttons, fields and dialogs. */
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--tone-muted, color-mix(in srgb, var(--border-strong) 25%, var(--border)));
  border-radius: var(--radius-card);
  background: var(--tone-muted, var(--surface));
  color: var(--tone, var(--text));
  font: 600 0.875rem var(--font-sans);
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover {
  border-color: var(--tone, var(--border-strong));
}
.button:active,
[aria-busy] .button {
  opacity: 0.7;
}
.button:disabled {
  border-color: var(--border);
  opacity: 0.35;
  cursor: default;
}
.button.primary,
.button.solid {
  border-color: transparent;
  background: var(--tone, var(--accent));
  color: var(--on-accent);
}
.button.primary:hover,
.button.solid:hover {
  background: color-mix(in srgb, var(--tone, var(--accent)) 88%, var(--text));
}
.button.quiet {
  border-color: transparent;
  background: none;
  color: var(--accent);
}
.button.quiet:hover {
  background: var(--accent-muted);
}
.button.icon-only {
  width: 44px;
  padding: 0;
}
[aria-busy] .button {
  cursor: progress;
}
.button.submitting::before {
  content: '';
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}
.button.submitting .icon {
  display: none;
}
@media (prefers-reduced-motion: no-preference) {
  .button.submitting::before {
    animation: spin 800ms linear infinite;
  }
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
.standalone .button,
.standalone .field input {
  min-height: 52px;
  font-size: 1rem;
}
.field {
  display: grid;
  align-content: start;
  gap: 6px;
  min-width: 0;
}
.field label,
legend {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}
.field input,
.search input,
textarea,
select {
  min-width: 0;
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-card);
  background: var(--surface);
  color: inherit;
  font: inherit;
  line-height: 22px;
  outline-offset: -1px;
}
.field input,
textarea {
  width: 100%;
}
textarea {
  resize: vertical;
}
::placeholder {
  color: var(--text-secondary);
}
.field input[type='file'] {
  padding: 14px;
  border-style: dashed;
  background: var(--background);
  color: var(--text-secondary);
  cursor: pointer;
}
::file-selector-button {
  min-height: 36px;
  margin-right: 12px;
  padding: 0 14px;
  border: 0;
  border-radius: var(--radius-thumbnail);
  background: var(--accent-muted);
  color: var(--accent);
  font: 600 0.875rem var(--font-sans);
  cursor: pointer;
}
.standalone .field input.code {
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: 0.3em;
  text-align: center;
}
.field [aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.field-error {
  display: flex;
  gap: 6px;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 18px;
}
.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(180px, 1fr));
  gap: 16px;
}
.inline-form {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: start;
  gap: 8px;
}
.inline-form label {
  line-height: 20px;
}
.inline-form .button {
  margin-top: 26px;
}
fieldset {
  padding: 0;
  border: 0;
}
.choice {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  cursor: pointer;
}
.choice input {
  width: 20px;
  height: 20px;
  accent-color: var(--accent);
}
.search {
  position: relative;
  display: flex;
  gap: 8px;
  width: min(420px, 90vw);
  max-width: 100%;
}
.search input {
  flex: 1;
  padding-left: 40px;
}
.search > .icon {
  position: absolute;
  top: 13px;
  left: 13px;
  color: var(--text-secondary);
}
.save-bar {
  position: sticky;
  bottom: 0;
  justify-content: end;
  margin-top: -4px;
  padding: 12px 0;
  border-top: 1px solid var(--border);
  background: var(--background);
}
.conflict {
  padding: 12px 16px;
  border-radius: var(--radius-card);
  background: var(--warning-muted);
  color: var(--warning);
}
dialog {
  width: min(440px, 100vw - 32px);
  margin: auto;
  padding: 28px;
  border: 1px solid var(--border);
  border-radius: var(--radius-sheet);
  background: var(--surface);
  color: var(--text);
  text-align: left;
}
dialog::backdrop {
  background: rgb(2 6 23 / 65%);
}
dialog p {
  margin: 8px 0 24px;
}
dialog .actions {
  justify-content: end;
}
