* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.55 var(--font-sans);
  overflow-wrap: break-word;
}

/* Layout */

.masthead {
  height: clamp(170px, 26vw, 320px);
  padding: 16px max(16px, 50% - 360px);
  background: var(--accent-muted) url('sky-day.jpg') center / cover;
}

@media (prefers-color-scheme: dark) {
  .masthead {
    background-image: url('sky-night.jpg');
  }
}

.brand {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  padding: 6px 16px 6px 6px;
  border-radius: 14px;
  background: var(--surface);
  font: 600 1.25rem/1 var(--font-serif);
}

.brand img {
  border-radius: 22%;
}

main {
  max-width: 720px;
  margin: clamp(-140px, -9vw, -24px) auto 0;
  padding: clamp(28px, 6vw, 48px) clamp(20px, 6vw, 56px);
  border-bottom: 1px solid var(--border);
  border-radius: var(--radius-sheet);
  background: var(--surface);
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding: 16px 8px 32px;
}

nav a {
  padding: 12px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-decoration: none;
}

nav a:hover,
nav a[aria-current] {
  color: var(--accent);
  text-decoration: underline;
}

/* Text */

h1 {
  margin: 0;
  font: 600 clamp(2.125rem, 6vw, 2.75rem) / 1.1 var(--font-serif);
}

h2 {
  margin: 36px 0 8px;
  font: 600 1.5rem/1.2 var(--font-serif);
}

p,
ul,
dl {
  margin: 12px 0;
}

ul {
  padding-left: 20px;
}

li + li {
  margin-top: 8px;
}

a {
  color: var(--accent);
  text-underline-offset: 3px;
}

strong,
dt,
th,
label,
summary {
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.lede {
  margin: 8px 0 24px;
  color: var(--text-secondary);
  font-size: 1.0625rem;
}

dt,
tr,
details {
  border-top: 1px solid var(--border);
}

dt {
  padding-top: 12px;
}

dd {
  margin: 2px 0 12px;
}

dd,
td,
details p,
.rules p {
  color: var(--text-secondary);
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 12px 8px 12px 0;
  text-align: left;
  vertical-align: top;
}

/* Components */

.banner {
  padding: 16px;
  border-radius: var(--radius-card);
  background: var(--accent-muted);
}

.banner.success {
  background: var(--success-muted);
  color: var(--success);
}

.banner.warning {
  background: var(--warning-muted);
  color: var(--warning);
}

.checklist {
  padding-left: 40px;
  list-style: '✓  ';
}

.checklist ::marker {
  color: var(--accent);
  font-weight: 700;
}

.contact {
  margin-top: 24px;
  padding: 20px;
}

.contact h2,
.rules h2 {
  margin: 0;
}

.rules {
  padding: 0;
  list-style: none;
}

.rules li {
  position: relative;
  margin-top: 24px;
  padding-left: 2.75rem;
}

.rules li::before {
  content: counter(list-item);
  position: absolute;
  inset: -2px auto auto 0;
  width: 2rem;
  border-radius: 50%;
  background: var(--accent-muted);
  color: var(--accent);
  font-weight: 700;
  line-height: 2rem;
  text-align: center;
}

.rules p {
  margin: 4px 0;
}

summary {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 14px 0;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

summary::after {
  content: '+';
  color: var(--accent);
}

[open] summary::after {
  content: '−';
}

details p {
  margin-top: 0;
}
