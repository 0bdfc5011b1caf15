:root {
  color-scheme: light dark;
  --background: #f9faf9;
  --surface: #fff;
  --inset: #eff2f0;
  --text: #111827;
  --muted: #5b6472;
  --tint: #d1fae5;
  --strong: #047857;
  --on-strong: #fff;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b110d;
    --surface: #15201a;
    --inset: #1d2b23;
    --text: #f9fafb;
    --muted: #a9b2bd;
    --tint: #064e3b;
    --strong: #34d399;
    --on-strong: #0b110d;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    17px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 48px 20px 72px;
  border-radius: 0 0 32px 32px;
  background: var(--tint);
  font-size: 26px;
  font-weight: 800;
}
header rect {
  fill: var(--strong);
}
header path {
  fill: none;
  stroke: var(--on-strong);
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}
main {
  display: grid;
  gap: 12px;
  width: min(440px, 100% - 40px);
  margin: -36px auto 32px;
  padding: 24px;
  border-radius: 28px;
  background: var(--surface);
  box-shadow: 0 4px 12px rgb(0 0 0 / 6%);
}
h1 {
  font-size: 28px;
  font-weight: 800;
  line-height: 1.2;
}
button,
.button {
  display: block;
  width: 100%;
  min-height: 56px;
  padding: 15px;
  border: 0;
  border-radius: 16px;
  background: var(--strong);
  color: var(--on-strong);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.secondary {
  background: var(--inset);
  color: var(--text);
}
.label {
  color: var(--strong);
  font-size: 14px;
  font-weight: 700;
}
.muted {
  color: var(--muted);
}
.note {
  white-space: pre-line;
}
.status {
  padding: 16px;
  border-radius: 16px;
  background: var(--tint);
  color: var(--strong);
  font-weight: 700;
}
.footnote {
  padding: 12px;
  color: var(--muted);
  font-size: 14px;
  text-align: center;
}
