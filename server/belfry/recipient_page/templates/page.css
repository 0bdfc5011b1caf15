:root {
  --border: #e5e7eb;
  --danger: #b91c1c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --border: #273f32;
    --danger: #fca5a5;
  }
}
header {
  padding-block: 32px 52px;
}
main {
  margin-bottom: 12px;
}
hgroup {
  display: grid;
  gap: 4px;
}
hr {
  border: 0;
  border-top: 1px solid var(--border);
}
a {
  color: inherit;
}
a[href^='sms:'] {
  white-space: nowrap;
}
button:active,
a:active,
summary:active {
  opacity: 0.7;
}
details[open] {
  padding-bottom: 16px;
}
summary::-webkit-details-marker {
  display: none;
}
textarea {
  width: 100%;
  padding: 12px 14px;
  border: 1px solid var(--muted);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  resize: vertical;
}
textarea:focus {
  outline: 2px solid var(--strong);
  outline-offset: -1px;
}
footer {
  padding: 0 20px 24px;
  color: var(--muted);
  font-size: 14px;
  text-align: center;
}
footer a {
  display: inline-block;
  padding-block: 12px;
}
.sender {
  display: grid;
  justify-items: center;
  gap: 8px;
  font-size: 20px;
  line-height: 1.25;
  text-align: center;
}
.avatar {
  display: grid;
  place-items: center;
  width: 60px;
  height: 60px;
  border-radius: 50%;
  background: var(--strong);
  color: var(--on-strong);
  font-size: 24px;
}
.overline {
  color: var(--muted);
  font-size: 13px;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
  vertical-align: -5px;
}
.detail {
  display: flex;
  align-items: center;
  gap: 12px;
  font-weight: 700;
}
.item {
  display: grid;
  grid-template-columns: 1fr max-content;
  align-items: center;
  gap: 12px;
}
.item button {
  min-height: 48px;
  padding-block: 10px;
}
.caption span {
  display: inline-block;
}
.message {
  display: grid;
  gap: 10px;
}
.rows {
  width: min(440px, 100% - 40px);
  margin: 0 auto 8px;
  padding: 4px 24px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 4px 12px rgb(0 0 0 / 6%);
}
.rows .detail {
  min-height: 54px;
  padding-block: 8px;
  text-decoration: none;
  cursor: pointer;
}
.rows small {
  display: block;
  font-size: 15px;
  font-weight: 400;
}
.rows hr:last-child {
  display: none;
}
.rows .status {
  margin-top: 20px;
  outline: 0;
}
.status.secondary {
  background: var(--inset);
  color: var(--text);
}
.error {
  color: var(--danger);
  font-weight: 600;
}
