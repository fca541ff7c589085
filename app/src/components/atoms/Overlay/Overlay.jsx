import { Modal } from "react-native";

// Left to itself, a modal turns an iPhone's screen upright.
const ORIENTATIONS = ["portrait", "portrait-upside-down", "landscape"];

/**
 * A see-through layer over the whole screen, for a sheet or a dialog.
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onDismiss Called by Android's Back and by Escape
 */
const Overlay = ({ label, onDismiss, children }) => (
    <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={ORIENTATIONS}
        aria-label={label}
        onRequestClose={onDismiss}
    >
        {children}
    </Modal>
);

export default Overlay;
