:root {
  color-scheme: light dark;
  --accent: #0b63c5;
  --text: #10202f;
  --secondary-text: #55626f;
  --surface: #ffffff;
  --background: #f4f6f9;
  --border: #dde3ea;
}

@media (prefers-color-scheme: dark) {
  :root {
    --accent: #6cb2ff;
    --text: #eef3f8;
    --secondary-text: #a3b0bd;
    --surface: #16212c;
    --background: #0c141c;
    --border: #2b3947;
  }
}

body {
  --position-color: var(--accent);
  display: grid;
  grid-template-rows: minmax(12rem, 1fr) auto;
  height: 100dvh;
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.35 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

body.stale {
  --position-color: var(--secondary-text);
}

main {
  z-index: 2;
  padding: 1rem 1.25rem max(1rem, env(safe-area-inset-bottom));
  background: var(--surface);
  box-shadow: 0 0 1.5rem rgb(16 32 47 / 20%);
}

@media (min-width: 44rem) {
  main {
    position: absolute;
    top: 1rem;
    left: 1rem;
    width: 22rem;
    border-radius: 1rem;
  }
}

header,
footer,
dl {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.25rem 0.75rem;
}

h1,
p,
dd {
  margin: 0;
}

h1 {
  font-size: 1.5rem;
  overflow-wrap: anywhere;
}

.brand {
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 600;
}

#status:not(:empty) {
  padding: 0.25rem 0.75rem;
  border-radius: 1rem;
  background: var(--position-color);
  color: var(--surface);
  font-size: 0.875rem;
  font-weight: 600;
}

#notice:not(:empty) {
  margin-top: 0.5rem;
  color: var(--secondary-text);
}

dl {
  margin: 0.75rem 0;
  padding-bottom: 0.75rem;
  border-bottom: 1px solid var(--border);
}

dt,
#source {
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

dd {
  font-size: 1.125rem;
  font-weight: 650;
}

#coordinates {
  user-select: all;
}

#centre {
  min-height: 2.75rem;
  padding: 0 1rem;
  border: 1px solid var(--border);
  border-radius: 0.75rem;
  background: var(--background);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

#centre:active {
  background: var(--border);
}

.maplibregl-ctrl-group button {
  width: 2.75rem;
  height: 2.75rem;
}

.maplibregl-ctrl-attrib-inner {
  font-size: 0.625rem;
  line-height: 1.3;
}

.pilot-marker {
  width: 1.125rem;
  height: 1.125rem;
  border: 3px solid #ffffff;
  border-radius: 50%;
  background: var(--position-color);
  box-shadow: 0 0 0 0.5rem color-mix(in srgb, var(--position-color) 25%, transparent);
}
