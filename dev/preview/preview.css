body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  margin: 24px;
  background: #14161c;
  color: #f6f7fb;
  color-scheme: dark;
  font:
    14px/1.45 system-ui,
    sans-serif;
}

iframe {
  flex: none;
  border: 8px solid #2a2e39;
  border-radius: 40px;
  background: #08090c;
  box-shadow: 0 24px 60px rgb(0 0 0 / 50%);
}

aside {
  display: grid;
  flex: 0 1 680px;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: 16px;
}

header {
  grid-column: 1 / -1;
}

section {
  padding: 16px 18px;
  border-radius: 18px;
  background: #1c1f28;
}

h1 {
  margin: 8px 0 4px;
  font-size: 22px;
}

h2 {
  margin: 0 0 8px;
  color: #4da3ff;
  font-size: 11px;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}

p,
small {
  display: block;
  margin: 0;
  color: #a4a6ad;
}

code {
  font-size: 20px;
  font-weight: 700;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 6px 0;
}

.row > span {
  flex: 1;
  overflow-wrap: anywhere;
  word-break: keep-all;
}

button,
input:not([type]) {
  padding: 6px 10px;
  border: 1px solid #3a3f4c;
  border-radius: 8px;
  background: #13151b;
  color: inherit;
  font: inherit;
}

button {
  width: 72px;
  cursor: pointer;
}

input:not([type]) {
  width: 120px;
}

input[type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: #4da3ff;
}
