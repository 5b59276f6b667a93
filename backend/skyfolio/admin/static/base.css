/* Element defaults, text styles and tones. The variables come from tokens.css. */
*,
*::before {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
html {
  scroll-padding-bottom: 96px;
}
body {
  background: var(--background);
  color: var(--text);
  font: 0.9375rem/1.47 var(--font-sans);
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.22;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.125rem;
  font-weight: 600;
  line-height: 1.33;
  letter-spacing: -0.01em;
}
strong {
  font-weight: 600;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
a {
  color: var(--accent);
  text-underline-offset: 3px;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.serif {
  font: 600 1.1875rem/1.16 var(--font-serif);
  letter-spacing: 0;
}
h1.serif {
  font-size: 2.125rem;
}
.muted,
.caption {
  color: var(--text-secondary);
}
.caption {
  font-size: 0.8125rem;
  line-height: 1.39;
}
.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.user-text {
  white-space: pre-wrap;
}

/* A tone colours the badge, banner, symbol or button that carries it. */
.accent,
.tinted {
  --tone: var(--accent);
  --tone-muted: var(--accent-muted);
}
.success {
  --tone: var(--success);
  --tone-muted: var(--success-muted);
}
.warning {
  --tone: var(--warning);
  --tone-muted: var(--warning-muted);
}
.danger {
  --tone: var(--danger);
  --tone-muted: var(--danger-muted);
}
.uncommon {
  --tone: var(--uncommon);
  --tone-muted: var(--uncommon-muted);
}
.rare {
  --tone: var(--rare);
  --tone-muted: var(--rare-muted);
}
.overlay {
  --tone: #ffffff;
  --tone-muted: rgb(2 6 23 / 65%);
}

@media (prefers-reduced-motion: no-preference) {
  a,
  button {
    transition:
      background-color 120ms,
      border-color 120ms,
      opacity 120ms;
  }
}
