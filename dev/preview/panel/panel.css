.preview {
  --background: light-dark(#e9edfa, #04081a);
  --card: light-dark(#ffffff, #131c3d);
  --text: light-dark(#000c29, #e8ecff);
  --secondary-text: light-dark(#4f5a85, #a5afd6);
  --divider: light-dark(#d5daee, #28335e);
  --primary: light-dark(#002682, #b3c3ff);
  --on-primary: light-dark(#ffffff, #001653);
  --switch-off: light-dark(#8a93b8, #59648f);
  --error: light-dark(#ba1200, #ffb4ab);
  --bezel: light-dark(#10142a, #2c3354);

  display: flex;
  flex: 1;
  min-width: 0;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 3vw, 48px);
  padding: 0 16px;
  color-scheme: light dark;
  background: var(--background);
  color: var(--text);
  font-size: 14px;
}

.phone {
  flex: none;
  overflow: clip;
  border: 10px solid var(--bezel);
  border-radius: 36px;
  background: var(--card);
  box-shadow: 0 16px 40px rgb(0 12 41 / 25%);

  iframe {
    display: block;
    border: 0;
    transform-origin: top left;
  }
}

.panel {
  flex: 0 1 680px;
  box-sizing: border-box;
  max-height: 100%;
  padding: 16px 4px;
  overflow-y: auto;

  h1,
  h2 {
    margin: 0;
    color: var(--text);
  }

  h1 {
    font-size: 22px;
  }

  h2 {
    font-size: 15px;
  }

  p {
    margin: 4px 0 12px;
    color: var(--secondary-text);
  }

  [role='alert'] {
    margin: 8px 0 0;
    color: var(--error);
  }

  small {
    display: block;
    color: var(--secondary-text);
    font-size: 12px;
    font-weight: 400;
  }

  code {
    padding: 0 4px;
    border-radius: 4px;
    background: var(--background);
    color: var(--text);
    user-select: all;
  }

  button,
  select {
    height: 32px;
    padding: 0 10px;
    border: 1px solid var(--divider);
    border-radius: 10px;
    background: var(--card);
    color: var(--text);
    font: inherit;
    white-space: nowrap;
    cursor: pointer;
  }

  button {
    color: var(--primary);
    font-weight: 500;
  }

  button:hover,
  select:hover {
    border-color: var(--primary);
  }

  button:active {
    opacity: 0.7;
  }

  button.primary {
    border-color: var(--primary);
    background: var(--primary);
    color: var(--on-primary);
  }

  table {
    border-collapse: collapse;
    text-align: left;
    white-space: nowrap;
  }

  tr {
    border-bottom: 1px solid var(--divider);
  }

  th,
  td {
    padding: 6px 12px 6px 0;
  }

  th {
    font-weight: 500;
  }

  thead th {
    color: var(--secondary-text);
    font-size: 12px;
  }

  td:last-child {
    padding-right: 0;
    text-align: right;
  }
}

.cards,
.card {
  display: grid;
  gap: 12px;
}

.card {
  padding: 12px 16px;
  overflow-x: auto;
  border-radius: 16px;
  background: var(--card);
}

.controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.card .controls {
  column-gap: 24px;
}

.select,
.switch {
  display: flex;
  align-items: center;
  gap: 8px;
}

.switch input {
  width: 36px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  appearance: none;
  background: radial-gradient(circle, var(--card) 7px, transparent 8px) left /
    20px no-repeat var(--switch-off);
  cursor: pointer;
  transition: background 120ms;
}

.switch input:checked {
  background-color: var(--primary);
  background-position: right;
}
