export const SLIDE_MS = 200;
/** How far a finger moves up or down before the panel follows. */
export const DRAG_START = 8;
/** A finger that first moves this far sideways does not drag the panel. */
export const SWIPE_START = 24;
