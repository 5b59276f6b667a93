/* The page frame and its arrangements. */
.shell {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  min-height: 100dvh;
}
.shell > main {
  display: flex;
  flex-direction: column;
  gap: 20px;
  width: 100%;
  max-width: 1280px;
  margin-inline: auto;
  padding: 32px clamp(16px, 3vw, 40px) 48px;
  outline: none;
}
.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 3;
}
.skip-link:not(:focus) {
  translate: 0 -200%;
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100dvh;
  padding: 24px 12px 12px;
  overflow-y: auto;
  border-right: 1px solid var(--border);
  background: var(--surface);
}
.sidebar nav {
  display: grid;
  gap: 2px;
}
.sidebar .brand {
  padding-inline: 8px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
}
.brand img {
  width: 40px;
  border-radius: 22%;
}
.brand > span {
  display: grid;
}
.brand .serif {
  font-size: 1.375rem;
}
.nav-item {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: none;
  color: var(--text-secondary);
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}
.nav-item:hover {
  background: var(--surface-muted);
  color: var(--text);
}
.nav-item[aria-current] {
  background: var(--accent-muted);
  color: var(--accent);
  font-weight: 600;
}
.nav-item .badge {
  margin-left: auto;
}
.account {
  margin-top: auto;
  border-top: 1px solid var(--border);
}
.account p {
  padding: 16px 12px 4px;
}
.page-header,
.toolbar,
.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}
.page-header {
  align-items: end;
}
.page-header > :first-child {
  flex: 1 1 320px;
}
h1 + p {
  margin-top: 4px;
}
.back-link {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  min-height: 44px;
  margin: -16px 0 -4px -5px;
  font-weight: 600;
  text-decoration: none;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 20px;
}
.columns.with-aside {
  grid-template-columns: minmax(0, 1fr) 360px;
  align-items: start;
}
.columns.with-preview {
  grid-template-columns: minmax(0, 1fr) 376px;
  align-items: start;
  gap: 28px;
}
.standalone {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 16px;
  background: var(--accent-muted) url('/static/sky-day.jpg') center / cover;
}
.standalone > .card {
  gap: 24px;
  width: min(100%, 420px);
  padding: 32px;
  border-radius: var(--radius-sheet);
  box-shadow: 0 24px 64px rgb(2 6 23 / 24%);
}
@media (prefers-color-scheme: dark) {
  .standalone {
    background-image: url('/static/sky-night.jpg');
  }
}

/* On a tablet the sidebar becomes a rail. */
@media (max-width: 1180px) {
  .shell {
    grid-template-columns: 96px minmax(0, 1fr);
  }
  .sidebar {
    gap: 16px;
    padding: 16px 6px 6px;
  }
  .sidebar .brand {
    justify-content: center;
  }
  .sidebar .brand > span,
  .account p {
    display: none;
  }
  .nav-item {
    flex-direction: column;
    justify-content: center;
    gap: 4px;
    padding: 9px 2px;
    font-size: 0.75rem;
    line-height: 1.2;
    text-align: center;
  }
  .nav-item .badge {
    position: absolute;
    top: 2px;
    right: 6px;
    padding: 1px 6px;
  }
}
@media (max-width: 960px) {
  .columns,
  .columns.with-aside,
  .columns.with-preview {
    grid-template-columns: minmax(0, 1fr);
  }
}
@media (max-width: 600px) {
  .shell {
    display: block;
  }
  .sidebar {
    position: static;
    flex-direction: row;
    height: auto;
    padding: 6px;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }
  .sidebar nav {
    display: flex;
  }
  .nav-item {
    width: 80px;
  }
  .account {
    margin: 0;
    border: 0;
  }
}
