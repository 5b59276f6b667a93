/* The app's colours, fonts and radii, for the public pages and the curator console. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Inter-Regular.woff2') format('woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Inter-SemiBold.woff2') format('woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Inter-Bold.woff2') format('woff2');
}

@font-face {
  font-family: Newsreader;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Newsreader-SemiBold.woff2') format('woff2');
}

@font-face {
  font-family: Newsreader;
  font-style: italic;
  font-display: swap;
  src: url('fonts/Newsreader-Italic.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --font-sans: Inter, system-ui, sans-serif;
  --font-serif: Newsreader, Georgia, serif;
  --radius-thumbnail: 8px;
  --radius-card: 12px;
  --radius-sheet: 24px;

  --background: #f8fafc;
  --surface: #ffffff;
  --surface-muted: #eef2f6;
  --border: #e2e8f0;
  --border-strong: #64748b;
  --text: #0f172a;
  --text-secondary: #475569;
  --accent: #0062cc;
  --on-accent: #ffffff;
  --accent-muted: #e0eeff;
  --star: #b45309;
  --star-muted: #fef3c7;
  --success: #166534;
  --success-muted: #dcfce7;
  --warning: #854d0e;
  --warning-muted: #fef9c3;
  --danger: #991b1b;
  --danger-muted: #fee2e2;
  --uncommon: #155e75;
  --uncommon-muted: #cffafe;
  --rare: #3730a3;
  --rare-muted: #e0e7ff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #020617;
    --surface: #0f172a;
    --surface-muted: #1e293b;
    --border: #1e293b;
    --text: #f8fafc;
    --text-secondary: #94a3b8;
    --accent: #60a5fa;
    --on-accent: #020617;
    --accent-muted: #12294d;
    --star: #fbbf24;
    --star-muted: #3a2a08;
    --success: #86efac;
    --success-muted: #052e16;
    --warning: #fde68a;
    --warning-muted: #422006;
    --danger: #fca5a5;
    --danger-muted: #450a0a;
    --uncommon: #67e8f9;
    --uncommon-muted: #083344;
    --rare: #c7d2fe;
    --rare-muted: #1e1b4b;
  }
}
