// The keys that react-native-web leaves unanswered for each role.
const KEYS = { checkbox: " ", radio: " ", switch: " ", tab: " ", link: "Enter" };

/**
 * Props that let the keyboard press a control as it would the browser's own.
 * @param {string} role
 */
export const keyProps = (role) => ({
    onKeyDown: (event) => {
        if (event.key !== KEYS[role] || event.repeat) return;
        event.preventDefault();
        event.currentTarget.click();
    },
});
