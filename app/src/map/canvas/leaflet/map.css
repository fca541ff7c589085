/* Every variable comes from the theme, by way of createMap.js. */

.food-map.leaflet-container {
    position: absolute;
    inset: 0;
    background: var(--sea);
    font-family: var(--font);
    outline-offset: -2px;
}

.food-map .marker {
    display: grid;
    place-items: center;
    border-radius: 50%;
}

.food-map .marker:active {
    opacity: 0.7;
}

.food-map .face {
    position: relative;
    display: grid;
    place-items: center;
    box-sizing: border-box;
    border: var(--pinBorder-size) solid var(--surface);
    border-radius: 50%;
    box-shadow: var(--pin-shadow);
    line-height: 1;
}

.food-map .cluster {
    background: var(--action);
    color: var(--onAction);
    font-weight: 700;
}

.food-map .pin {
    width: var(--pin-size);
    height: var(--pin-size);
}

.food-map .pin::before {
    content: attr(data-glyph);
    font: var(--subtitle-size) / 1 ionicons;
}

.food-map .closing::after {
    content: "";
    position: absolute;
    top: -5px;
    right: -5px;
    box-sizing: border-box;
    width: var(--pinDot-size);
    height: var(--pinDot-size);
    border: var(--pinBorder-size) solid var(--surface);
    border-radius: 50%;
    background: var(--warningDot);
}

.food-map .selected .face {
    scale: 1.15;
    box-shadow: 0 0 0 5px var(--selectionHalo);
}

.food-map .user-dot {
    box-sizing: border-box;
    border: var(--pinBorder-size) solid var(--surface);
    border-radius: 50%;
    background: var(--action);
    box-shadow: 0 0 0 5px var(--selectionHalo);
}

.food-map .area-name {
    position: absolute;
    /* A little high, since the diner's own dot is often at the very middle. */
    translate: -50% -170%;
    color: var(--mapLabel);
    font-size: var(--caption-size);
    white-space: nowrap;
}

.food-map .leaflet-control-scale-line {
    border-color: var(--mapLabel);
    background: none;
    text-shadow: none;
}

.food-map.leaflet-container .leaflet-control-zoom a {
    width: var(--target-size);
    height: var(--target-size);
    color: var(--action);
    line-height: var(--target-size);
}

/* Fingers pinch, so a small screen keeps its corner free. */
@media (pointer: coarse), (max-width: 599px) {
    .food-map .leaflet-control-zoom {
        display: none;
    }
}
