:root {
  color-scheme: light dark;
  --background: #f8fafc;
  --surface: #ffffff;
  --border: #e2e8f0;
  --text: #0f172a;
  --text-muted: #5b6b82;
  --accent: #c2410c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1220;
    --surface: #162032;
    --border: #2c3a52;
    --text: #f1f5f9;
    --text-muted: #b4c0d2;
    --accent: #ff9a62;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font: 15px/1.45 system-ui, sans-serif;
  overflow-wrap: anywhere;
}

main,
form {
  display: grid;
  gap: 16px;
}

main {
  max-width: 440px;
  margin: auto;
  padding: min(8vw, 64px) 16px 32px;
}

h1 {
  font-size: 28px;
  line-height: 1.2;
  letter-spacing: -0.4px;
}

p {
  color: var(--text-muted);
}

a {
  color: var(--accent);
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--text);
  font-size: 17px;
  font-weight: 600;
}

.brand img {
  width: 32px;
  height: 32px;
}

.card {
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  list-style: none;
}

.card li + li {
  border-top: 1px solid var(--border);
}

.facts li,
.identifier {
  padding-block: 12px;
}

.identifier {
  color: var(--text);
  font-family: ui-monospace, monospace;
  user-select: all;
}

.confirmation {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
}

.confirmation input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: #b91c1c;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 24px;
  border: 0;
  border-radius: 16px;
  background: linear-gradient(100deg, #d13d06, #e11d48);
  color: #ffffff;
  font: 600 17px system-ui, sans-serif;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.65;
}

.danger {
  background: #b91c1c;
}

.ghost {
  min-height: 44px;
  background: none;
  color: var(--accent);
  font-size: 15px;
}

.footnote {
  font-size: 13px;
  text-align: center;
}
