* {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-height: 100vh;
  background: linear-gradient(#b9d6f5, #e3eefb 55%, #f8fafc) fixed;
  color: #0f172a;
  font: 14px/20px Inter-Regular;
}

main {
  display: flex;
  gap: 56px;
  align-items: center;
  justify-content: center;
  height: 100vh;
  padding: 0 24px;
}

.phone {
  flex: none;
  padding: 11px;
  border-radius: 60px;
  background: #0b1120;
  box-shadow:
    inset 0 0 0 2px #475569,
    0 30px 60px -20px rgb(15 23 42 / 55%);
}

.phone iframe {
  display: block;
  width: 390px;
  height: clamp(568px, 100vh - 54px, 844px);
  border: 0;
  border-radius: 49px;
}

aside {
  display: grid;
  flex: 0 1 440px;
  gap: 12px;
  max-height: 100vh;
  padding: 16px 0;
  overflow-y: auto;
}

h1 {
  font: 40px/48px Newsreader-SemiBold;
}

h2 {
  font: 15px/22px Inter-SemiBold;
}

p,
small {
  color: #475569;
}

p:empty {
  display: none;
}

small {
  display: block;
  font: 12px/16px Inter-Regular;
}

.error {
  color: #991b1b;
}

section {
  display: grid;
  gap: 10px;
  padding: 16px;
  border: 1px solid #e2e8f0;
  border-radius: 12px;
  background: #fff;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
}

.buttons {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 8px;
}

button {
  padding: 10px;
  border: 0;
  border-radius: 10px;
  background: #e0eeff;
  color: #0057b5;
  font: 14px/20px Inter-SemiBold;
  cursor: pointer;
}

button:hover {
  filter: brightness(0.96);
}

button:disabled {
  opacity: 0.6;
  cursor: progress;
}

.notification {
  background: #eef2f6;
  color: inherit;
  text-align: left;
}

output {
  font: 22px Inter-SemiBold;
  letter-spacing: 0.12em;
  user-select: all;
}

.switches {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 0 24px;
}

[role='switch'] {
  flex: none;
  width: 38px;
  height: 22px;
  border-radius: 11px;
  background: radial-gradient(circle, #fff 8px, transparent 9px) left / 22px no-repeat #94a3b8;
  cursor: pointer;
  transition: background 0.15s;
  appearance: none;
}

[role='switch']:checked {
  background-color: #0062cc;
  background-position: right;
}
