import { useRef } from "react";
import { DRAG_START, SLIDE_MS, SWIPE_START } from "./motion";

const EASE_OUT = "cubic-bezier(0.16, 1, 0.3, 1)";
// A flick counts for as far as it would carry the panel in this time.
const CARRY_MS = 200;

/**
 * Moves an element between two distances below its place, and leaves it at the second.
 * @param {HTMLElement} element
 * @param {string} from
 * @param {string} to
 */
export const slide = (element, from, to) => {
    const duration = matchMedia("(prefers-reduced-motion)").matches ? 0 : SLIDE_MS;
    element.style.transform = `translateY(${to})`;
    return element.animate({ transform: `translateY(${from})`, offset: 0 }, { duration, easing: EASE_OUT });
};

/**
 * Handlers for a panel that follows a drag down, and closes from half its height. `onPointerDown` goes on the parts
 * that start a drag, and the others on the panel.
 * @param {() => void} onClose
 */
export const useDragToClose = (onClose) => {
    const drag = useRef(null);

    const onPointerDown = ({ clientX, clientY, timeStamp }) => {
        drag.current = { x: clientX, y: clientY, isMoving: false, down: 0, speed: 0, at: timeStamp };
    };

    const onPointerMove = ({ currentTarget: panel, clientX, clientY, timeStamp, pointerId, buttons }) => {
        if (!drag.current) return;
        const { x, y, isMoving, down: before, at } = drag.current;
        // A sideways drag is left to the content.
        if (!isMoving && (buttons === 0 || Math.abs(clientX - x) > SWIPE_START)) return void (drag.current = null);
        if (!isMoving && Math.abs(clientY - y) < DRAG_START) return;
        // The click that ends the drag then goes to the panel, and presses nothing in it.
        panel.setPointerCapture(pointerId);
        const down = Math.max(0, clientY - y);
        const speed = (down - before) / Math.max(1, timeStamp - at);
        drag.current = { x, y, isMoving: true, down, speed, at: timeStamp };
        panel.style.transform = `translateY(${down}px)`;
    };

    const onPointerUp = ({ currentTarget: panel, timeStamp }) => {
        const { isMoving, down, speed, at } = drag.current ?? {};
        drag.current = null;
        if (!isMoving) return;
        const carried = timeStamp - at < CARRY_MS ? speed * CARRY_MS : 0;
        const isClosing = down + carried > panel.offsetHeight / 2;
        const motion = slide(panel, `${down}px`, isClosing ? "100%" : "0");
        if (isClosing) motion.onfinish = onClose;
    };

    return { onPointerDown, onPointerMove, onPointerUp, onPointerCancel: onPointerUp };
};
