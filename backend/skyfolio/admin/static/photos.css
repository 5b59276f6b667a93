/* Grids of photos, and the calendar. */
.type-grid,
.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(232px, 1fr));
  gap: 16px;
}
.type-grid {
  gap: 12px;
}
.type-grid .row {
  height: 100%;
  padding: 12px;
}
.photo-card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 0 0 12px;
  overflow: hidden;
}
.photo-card > :not(.photo) {
  margin-inline: 12px;
}
.photo-card > form > .button,
.photo-card > .actions > div,
.photo-card > .actions > div > .button {
  flex: 1;
  width: 100%;
}
.photo {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 4 / 3;
  background: var(--surface-muted);
  color: var(--text-secondary);
  outline-offset: -2px;
}
.photo img,
.day img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
a.photo:focus-visible img {
  opacity: 0.6;
}
.photo .badge {
  position: absolute;
  bottom: 8px;
  left: 8px;
  max-width: calc(100% - 16px);
  overflow: hidden;
}
.evidence img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  background: var(--surface-muted);
  object-fit: contain;
}
.decision {
  gap: 8px;
}
.decision h2 {
  margin-bottom: 4px;
}
.decision > * > .button {
  width: 100%;
}
.day-grid {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 8px;
}
.weekdays {
  margin-bottom: -8px;
  font-weight: 600;
  text-indent: 12px;
}
.day {
  position: relative;
  height: clamp(72px, 7.5vw, 104px);
  border-radius: 10px;
  background: var(--background);
  color: var(--text-secondary);
}
.day a {
  position: absolute;
  inset: 0;
  overflow: hidden;
  border-radius: inherit;
  color: inherit;
  text-decoration: none;
}
.day a:hover img {
  opacity: 0.85;
}
.day-label {
  position: absolute;
  top: 6px;
  left: 6px;
  padding: 2px 7px;
  border-radius: 99px;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
.day img + .day-label {
  background: rgb(2 6 23 / 65%);
  color: #ffffff;
}
.day.today a .day-label {
  background: var(--accent);
  color: var(--on-accent);
}
.day-credit {
  position: absolute;
  inset: auto 0 0;
  padding: 14px 8px 5px;
  background: linear-gradient(transparent, rgb(2 6 23 / 80%) 70%);
  color: #ffffff;
  font-size: 0.75rem;
}
.day .vacant {
  border: 1px dashed color-mix(in srgb, var(--border-strong) 55%, transparent);
  background: var(--surface);
}
.day .vacant:hover {
  border-color: var(--accent);
  background: var(--accent-muted);
  color: var(--accent);
}
.day-action {
  position: absolute;
  inset: 20px 0 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  font-size: 0.8125rem;
}
.day-action .icon {
  width: 14px;
}
@media (max-width: 600px) {
  .day-grid {
    grid-template-columns: repeat(3, minmax(0, 1fr));
  }
  .weekdays {
    display: none;
  }
}
