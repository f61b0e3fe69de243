@import 'maplibre-gl/dist/maplibre-gl.css';

html,
body,
#map {
  position: fixed;
  inset: 0;
  margin: 0;
  overflow: hidden;
  -webkit-text-size-adjust: none;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

/* Hidden until the first complete picture, so that water never shows where land will be. */
#map {
  opacity: 0;
}

#map[data-drawn] {
  opacity: 1;
}

canvas {
  outline: none;
}

.overlay,
.labels {
  position: absolute;
  inset: 0;
  width: 100vw;
  height: 100vh;
  pointer-events: none;
}

/* `applyTheme` sets the colour variables, and `getLabelCss` the font and padding. */
.label {
  position: absolute;
  top: 0;
  left: 0;
  box-sizing: border-box;
  display: flex;
  align-items: center;
  justify-content: center;
  white-space: pre;
  will-change: transform;
}

.label b {
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.pill,
.selectedPill,
.readout {
  border-radius: 99px;
  color: var(--text);
  background: var(--pill);
}

.pill,
.selectedPill {
  box-shadow:
    0 0 0 0.5px var(--pill-edge),
    0 1px 4px #0b121a2e;
}

.pill span,
.selectedPill span {
  overflow: hidden;
  text-overflow: ellipsis;
}

.selectedPill {
  color: var(--on-accent);
  background: var(--accent);
}

.readout {
  border-radius: 6px;
  background: var(--readout);
}

.town,
.landform,
.water,
.sea,
.depth {
  text-shadow:
    1px 1px 1px var(--halo),
    -1px 1px 1px var(--halo),
    1px -1px 1px var(--halo),
    -1px -1px 1px var(--halo),
    0 0 2px var(--halo),
    0 0 3px var(--halo);
}

.town,
.landform {
  --halo: var(--land-halo);
  color: var(--land-text);
}

.water,
.sea,
.depth {
  --halo: var(--water-halo);
  color: var(--water-text);
}

.draft-pin {
  width: 56px;
  height: 60px;
  filter: drop-shadow(0 2px 3px #0006);
}

.draft-pin path {
  fill: var(--accent);
  stroke: #fff;
  stroke-width: 2.5;
  stroke-linejoin: round;
}

.draft-pin circle {
  fill: #fff;
}
