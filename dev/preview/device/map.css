.map {
  --ground: #ecefe9;
  --grid: #dde2d9;
  position: absolute;
  inset: 0;
  z-index: 0;
}

.map[data-dark='true'] {
  --ground: #18222b;
  --grid: #222f3a;
}

.map[data-satellite='true'] {
  --ground: #46553a;
  --grid: #516243;
}

.map .leaflet-container {
  height: 100%;
  background: var(--ground);
}

.map .leaflet-tile {
  box-shadow: inset -1px -1px var(--grid);
}

.map button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

/* Leaflet raises every SVG, which would cover the text of a marker. */
.map button svg {
  z-index: auto;
}
