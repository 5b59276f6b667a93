/* Cards, lists, tables and status marks. */
.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: 0 1px 2px rgb(2 6 23 / 4%);
}
.card.flush {
  padding: 0;
  overflow-x: auto;
}
a.card {
  color: inherit;
  text-decoration: none;
}
a.card:hover,
a.card[aria-current] {
  border-color: var(--accent);
}
a.card[aria-current] {
  box-shadow: 0 0 0 1px var(--accent);
}
.flush > .card-header {
  padding: 20px clamp(12px, 1.5vw, 20px) 16px;
}
.card-header > a:not(.button) {
  margin-block: -12px;
  padding-block: 12px;
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
.badge,
.banner,
.symbol {
  background: var(--tone-muted, var(--surface-muted));
  color: var(--tone, var(--text-secondary));
}
.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 4px;
  padding: 4px 10px;
  border-radius: 99px;
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1rem;
  white-space: nowrap;
}
.badge .icon {
  width: 13px;
  height: 13px;
}
.banner {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--radius-card);
}
.banner .icon {
  margin-top: 2px;
}
.symbol {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-card);
}
.symbol .icon {
  width: 20px;
  height: 20px;
}
.symbol.avatar {
  border-radius: 50%;
  font-weight: 600;
}
.stats {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(170px, 1fr));
  gap: 16px;
}
@media (601px <= width <= 1060px) {
  .stats:has(> :nth-child(4)) {
    grid-template-columns: 1fr 1fr;
  }
}
.stat {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 16px;
  font-size: 0.8125rem;
}
.stat strong {
  display: block;
  font-size: 1.625rem;
  font-weight: 700;
  line-height: 1.15;
  letter-spacing: -0.02em;
}
.tabs,
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.tabs a,
.chips a {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0 18px;
  border: 1px solid var(--border);
  border-radius: 99px;
  background: var(--surface);
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
.chips a {
  padding-top: 3px;
  font: 600 1rem var(--font-serif);
}
.tabs a:hover,
.chips a:hover {
  border-color: var(--border-strong);
}
.tabs a[aria-current] {
  border-color: var(--text);
  background: var(--text);
  color: var(--background);
}
.pagination {
  display: flex;
  justify-content: center;
  gap: 8px;
}
.rows > li + li,
.card-header + .rows,
.card-header + table {
  border-top: 1px solid var(--border);
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px clamp(12px, 1.5vw, 20px);
  color: inherit;
  text-decoration: none;
}
.rows a.row {
  outline-offset: -2px;
}
.rows a.row:hover {
  background: var(--background);
}
.row > .icon {
  color: var(--text-secondary);
}
.row-text {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  gap: 2px;
}
.row-link {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.row-link:hover {
  color: var(--accent);
  text-decoration: underline;
}
.position {
  min-width: 20px;
  color: var(--text-secondary);
  text-align: center;
}
.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 64px;
  height: 48px;
  border-radius: var(--radius-thumbnail);
  background: var(--surface-muted);
  color: var(--text-secondary);
  object-fit: cover;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
  overflow-wrap: normal;
}
th,
td {
  padding: 6px clamp(12px, 1.5vw, 20px);
  font-weight: 400;
  text-align: left;
}
thead th {
  padding-block: 12px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
th {
  font-weight: 600;
}
tbody tr {
  height: 57px;
  border-top: 1px solid var(--border);
}
.compact tbody tr {
  height: 38px;
}
.cell-action {
  text-align: right;
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 40px 20px;
  text-align: center;
}
.empty-state .symbol {
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
  border-radius: 50%;
}
.empty-state .button {
  margin-top: 12px;
}
.empty-title {
  font-size: 1.0625rem;
  font-weight: 600;
}
