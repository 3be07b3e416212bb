.map {
  position: absolute;
  inset: 0;
  overflow: clip;
  isolation: isolate;
  background: var(--land);
  cursor: grab;
  touch-action: none;
  user-select: none;
}
.map-light {
  --land: #eceff3;
  --street: #f9fafc;
  --road: #fff;
  --edge: #d9dee6;
  --park: #d3ead5;
  --water: #b7d8f7;
  --airfield: #dde2ec;
  --label: #4b5563;
}
.map-dark {
  --land: #1a2332;
  --street: #242f41;
  --road: #36435a;
  --edge: #141b28;
  --park: #1a352f;
  --water: #1b3a63;
  --airfield: #252f45;
  --label: #aab3c0;
}
.map-layer {
  position: absolute;
  width: 100%;
  height: 100%;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.map-street {
  stroke: var(--street);
  stroke-width: 1.5;
}
.map-avenue {
  stroke: var(--road);
  stroke-width: 2.5;
}
.map-park {
  fill: var(--park);
  stroke: var(--park);
  stroke-width: 6;
}
.map-airfield {
  fill: var(--airfield);
  stroke: var(--airfield);
  stroke-width: 8;
}
.map-runway {
  stroke: var(--label);
  stroke-opacity: 0.25;
  stroke-width: 4;
}
.map-river {
  stroke: var(--water);
}
.map-motorway-edge {
  stroke: var(--edge);
  stroke-width: 6.5;
}
.map-motorway {
  stroke: var(--road);
  stroke-width: 4.5;
}
.map-label {
  position: absolute;
  translate: -50% -50%;
  white-space: nowrap;
  color: var(--label);
  font:
    12px Inter_500Medium,
    var(--preview-font);
  text-shadow: 0 0 3px var(--land);
}
.map-label::before {
  content: attr(data-name);
}
.map-city {
  font-size: 16px;
  font-family: Inter_700Bold, var(--preview-font);
}
.map-marker {
  position: absolute;
  display: flex;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
