h1 {
  margin: 0;
  font-size: 20px;
}

header p {
  margin: 2px 0 14px;
  color: var(--secondary-text);
}

.sections {
  columns: 2 320px;
  column-gap: 12px;
}

section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 12px 14px 14px;
  border-radius: 12px;
  background: var(--card);
  break-inside: avoid;
}

section:focus {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

h2 {
  margin: 0;
  color: var(--accent);
  font-size: 13px;
}

section p {
  margin: 0;
  color: var(--secondary-text);
  overflow-wrap: anywhere;
}

section [role='alert'] {
  color: var(--failed);
}

a {
  color: var(--accent);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.field {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
}

button,
select,
input {
  box-sizing: border-box;
  min-height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  color: var(--text);
  background: var(--control);
  font: inherit;
}

select,
input {
  width: 170px;
}

button {
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}

button:hover:enabled {
  filter: brightness(0.95);
}

button:disabled {
  opacity: 0.45;
  cursor: default;
}

output {
  color: var(--text);
  font-weight: 600;
}

.sign-in-code {
  font-size: 20px;
  letter-spacing: 2px;
  user-select: all;
}
