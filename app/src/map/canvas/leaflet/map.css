/* The colours and sizes come from the theme, by way of createMap.js. */

.food-map.leaflet-container {
    position: absolute;
    inset: 0;
    background: var(--sea);
    font-family: var(--font);
    outline-offset: -2px;
}

.food-map .leaflet-land-pane {
    z-index: 100;
}

/* Leaflet's blending hides seams between opaque tiles, and would whiten our clear ones. */
.food-map canvas.leaflet-tile {
    mix-blend-mode: normal;
}

.food-map .marker {
    display: grid;
    place-content: center;
    width: var(--target);
    height: var(--target);
    margin: calc(var(--target) / -2);
    border-radius: 50%;
}

.food-map .marker:active {
    opacity: 0.7;
}

.food-map .face {
    position: relative;
    display: grid;
    place-content: center;
    box-sizing: border-box;
    width: var(--side);
    height: var(--side);
    border: 2px solid var(--edge);
    border-radius: 50%;
    box-shadow: var(--pin-shadow);
    font-weight: 700;
    line-height: 1;
}

.food-map .winner {
    border-color: var(--winner);
}

.food-map .cluster {
    border-width: clamp(1px, var(--side) - 24px, 2px);
    background: var(--clusterFill);
    color: var(--onAction);
}

.food-map .pin {
    --side: calc(var(--pin-size) - 2px);
}

.food-map .pin.winner {
    --side: var(--pin-size);
    border-width: 3px;
}

.food-map .plate {
    display: grid;
    place-content: center;
    width: 28px;
    height: 28px;
    border-radius: 50%;
}

.food-map .hollow .plate {
    box-shadow: 0 0 0 2px var(--ring);
}

.food-map .picture {
    width: var(--picture-size);
    height: var(--picture-size);
    background-size: contain;
}

.food-map .faded .picture {
    filter: grayscale(1);
    opacity: 0.75;
}

.food-map .dot {
    --side: var(--dot-size);
}

.food-map .dot.winner:not(.hollow) {
    box-shadow:
        inset 0 0 0 1px var(--edge),
        var(--pin-shadow);
}

.food-map .dot.closing::before {
    content: "";
    width: 5px;
    height: 5px;
    border-radius: 50%;
    background: var(--warningDot);
}

.food-map .dot.hollow {
    border-width: 1px;
    box-shadow:
        inset 0 0 0 2px var(--ring),
        var(--pin-shadow);
}

.food-map .dot.hollow.winner {
    border-width: 2px;
}

.food-map .dot.square,
.food-map .dot.diamond {
    --side: calc(var(--dot-size) - 2px);
    border-radius: 3px;
}

.food-map .dot.diamond {
    rotate: 45deg;
    scale: 0.9;
}

.food-map .numbered {
    --side: var(--numbered-size);
    font-size: 14px;
}

.food-map .numbered.hollow {
    border-color: var(--ring);
}

.food-map .numbered:not(.round) {
    border-radius: 8px;
}

.food-map .badge {
    position: absolute;
    top: -5px;
    display: grid;
    place-content: center;
    box-sizing: border-box;
    width: 16px;
    height: 16px;
    border: 1.5px solid var(--edge);
    border-radius: 50%;
    color: var(--edge);
    font-size: 10px;
}

.food-map .badge.status {
    right: -5px;
}

.food-map .badge.saved {
    left: -5px;
}

.food-map .dot .badge.saved {
    top: -10px;
    left: -10px;
    scale: 0.7;
}

.food-map [data-glyph]::before {
    content: attr(data-glyph);
    font: 1em / 1 ionicons;
}

.food-map .selected .face {
    box-shadow: 0 0 0 6px var(--selectionHalo);
}

.food-map .name {
    position: absolute;
    top: calc(50% + var(--pin-size) / 2);
    left: 50%;
    box-sizing: border-box;
    overflow: hidden;
    padding: 0 2px;
    color: var(--text);
    font-size: var(--nameText-size);
    font-weight: 700;
    line-height: var(--nameHeight-size);
    text-overflow: ellipsis;
    white-space: nowrap;
    translate: -50%;
    paint-order: stroke;
    -webkit-text-stroke: 3px var(--land);
}

.food-map .station {
    position: absolute;
    display: grid;
    place-content: center;
    width: var(--station-size);
    height: var(--station-size);
    border-radius: 4px;
    background: var(--floatingFill);
    color: var(--onAction);
    font-size: 11px;
    translate: -50% -50%;
}

.food-map .station .name {
    top: 0;
    left: 100%;
    color: var(--heading);
    translate: none;
}

.food-map .station .name.first {
    right: 100%;
    left: auto;
}

.food-map .user-dot {
    box-sizing: border-box;
    border: 2px solid var(--edge);
    border-radius: 50%;
    background: var(--actionFill);
    box-shadow: 0 0 0 8px color-mix(in srgb, var(--actionFill) 22%, transparent);
}

.food-map .area-name {
    position: absolute;
    translate: -50% -50%;
    color: var(--mapLabel);
    font-weight: 600;
    white-space: nowrap;
    paint-order: stroke;
    -webkit-text-stroke: 3px var(--land);
}

.food-map .area-name.village {
    font-weight: 400;
}

.food-map .leaflet-bottom {
    bottom: var(--covered);
}

.food-map.leaflet-container .leaflet-control-attribution {
    background: color-mix(in srgb, var(--land) 85%, transparent);
    color: var(--mapLabel);
    font-size: 10px;
}

.food-map .leaflet-control-scale-line {
    padding-inline: 2px;
    border-color: var(--mapLabel);
    background: none;
    color: var(--mapLabel);
    font-size: 10px;
    text-shadow: none;
}

.food-map.leaflet-container .leaflet-control-zoom a {
    width: var(--target-size);
    height: var(--target-size);
    border-color: var(--divider);
    background: var(--surface);
    color: var(--action);
    line-height: var(--target-size);
}

/* Streets give a sense of distance, and a narrow map has no room to spare. */
@media (max-width: 599px) {
    .food-map:has(.credit) .leaflet-control-scale {
        display: none;
    }
}

/* Fingers pinch, so a small screen keeps its corner free. */
@media (pointer: coarse), (max-width: 599px) {
    .food-map .leaflet-control-zoom {
        display: none;
    }
}
