/* MapLibre's controls in the app's look. The map's container sets the variables. */
.maplibregl-map .maplibregl-ctrl-scale {
  margin: 8px 0 0 16px;
  padding: 0;
  border-width: 0 0 2px;
  border-color: var(--map-text);
  background: none;
  color: var(--map-text);
  font: 13px / 18px var(--map-font);
}

.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  background: var(--map-ground);
  font: 11px / 16px var(--map-font);
}

.maplibregl-map .maplibregl-ctrl-attrib,
.maplibregl-map .maplibregl-ctrl-attrib a {
  color: var(--map-text);
}

.maplibregl-map .maplibregl-cooperative-gesture-screen {
  font: 17px / 24px var(--map-font);
}
