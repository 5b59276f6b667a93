/* The phone preview, which follows the app's Daily and Guide screens. */
.phone-preview {
  position: sticky;
  top: 16px;
  display: grid;
  gap: 8px;
  width: min(100%, 376px);
  margin-inline: auto;
}
.phone-preview > .caption {
  display: flex;
  justify-content: center;
  gap: 6px;
}
.phone {
  display: grid;
  grid-auto-rows: max-content;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  height: min(760px, 100dvh - 64px);
  padding: 32px 16px;
  overflow-y: auto;
  border: 8px solid #1e293b;
  border-radius: 44px;
  background: var(--background);
  box-shadow: 0 16px 40px rgb(2 6 23 / 14%);
  scrollbar-width: none;
}
.phone-title {
  font-size: 1.75rem;
  font-weight: 700;
}
.phone-title.serif {
  font-size: 2.125rem;
  font-weight: 600;
}
.phone .photo {
  overflow: hidden;
  border-radius: var(--radius-card);
}
.phone img:not([src]),
.phone .badge:has(> span:empty),
.artwork:has(img:not([src])),
.columns:has([name='removes_artwork']:checked) .artwork:not(:has(img[src^='blob:'])) {
  display: none;
}
.everyday-names {
  color: var(--text-secondary);
  font: italic 1.125rem/1.33 var(--font-serif);
}
.key-features {
  display: grid;
  gap: 8px;
  margin-top: -8px;
}
.key-features li {
  display: flex;
  gap: 10px;
}
.key-features .icon {
  margin-top: 2px;
  color: var(--accent);
}
.markdown {
  display: grid;
  gap: 8px;
  color: var(--text-secondary);
}
.markdown :is(h1, h2, h3) {
  margin-top: 12px;
  color: var(--text);
  font: 600 1.125rem/1.33 var(--font-sans);
}
.markdown strong {
  color: var(--text);
}
.markdown em {
  font: italic 1.0625rem var(--font-serif);
}
.markdown :is(ul, ol) {
  padding-left: 24px;
  list-style: revert;
}
.markdown :is(blockquote, pre) {
  padding: 8px;
  background: var(--surface-muted);
  white-space: pre-wrap;
}
.quotation {
  display: grid;
  gap: 8px;
  padding-block: 16px;
  border-top: 1px solid var(--border);
}
.quotation p {
  font: italic 1.3125rem/1.33 var(--font-serif);
  white-space: pre-line;
}
.artwork img {
  display: block;
  width: 100%;
  aspect-ratio: 2;
  object-fit: cover;
}
.artwork > div {
  display: grid;
  gap: 2px;
  padding: 16px;
}
.artwork-heading {
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 600;
}
