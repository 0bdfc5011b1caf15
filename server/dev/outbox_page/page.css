/* Extends belfry/core/templates/page.css, which has the colours. */
body {
  font-size: 15px;
}
header {
  position: sticky;
  top: 0;
  flex-wrap: wrap;
  justify-content: space-between;
  align-items: baseline;
  padding: 20px max(20px, 50% - 320px);
  font-size: 15px;
  font-weight: 600;
}
header button {
  flex: 1;
  padding: 0;
  background: var(--surface);
  color: var(--text);
}
main {
  width: min(640px, 100% - 40px);
  margin: 16px auto;
  padding: 0;
  background: none;
  box-shadow: none;
}
main:empty::before {
  content: 'Nothing sent yet. Ask for a code in the app, or advance the clock.';
  padding: 48px 24px;
  color: var(--muted);
  text-align: center;
}
article {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 4px 12px rgb(0 0 0 / 6%);
}
button {
  width: auto;
  min-height: 40px;
  padding: 0 14px;
  border-radius: 12px;
  white-space: nowrap;
}
input {
  flex: 1;
  width: 0;
  padding: 0 14px;
  border: 2px solid var(--inset);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
}
time,
#clock {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
output:empty,
.controls:not(:has(*)) {
  display: none;
}
.controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  width: 100%;
}
.summary {
  display: flex;
  align-items: center;
  gap: 8px;
}
.address {
  flex: 1;
}
.channel {
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--strong);
  font-size: 13px;
  font-weight: 700;
  white-space: nowrap;
}
.bubble {
  padding: 12px 14px;
  border-radius: 18px 18px 18px 6px;
  background: var(--inset);
  white-space: pre-line;
}
.answers button {
  flex: 1;
  background: var(--tint);
  color: var(--strong);
}
.links {
  gap: 0 16px;
}
.links > * {
  min-height: 0;
  padding: 4px 0;
  background: none;
  color: var(--strong);
  font-size: 14px;
  font-weight: 700;
  text-decoration: none;
}
