@import 'maplibre-gl/dist/maplibre-gl.css';

.street-map,
.street-map > .maplibregl-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.street-map canvas {
  outline: none;
}

.map-pin {
  display: flex;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;

  img {
    pointer-events: none;
  }
}

.maplibregl-marker:has(.map-position) {
  pointer-events: none;
}

.maplibregl-marker:has(.map-pin) {
  z-index: 1;
}

.map-position {
  width: 14px;
  height: 14px;
  border: 3px solid white;
  border-radius: 50%;
  background: #2563eb;
  box-shadow: 0 0 0 12px rgb(37 99 235 / 18%);
}

.map-attribution {
  position: absolute;
  left: 16px;
  margin-bottom: 2px;
  padding: 0 4px;
  border-radius: 4px;
  font: 9px Figtree-Medium;
  pointer-events: none;
}
