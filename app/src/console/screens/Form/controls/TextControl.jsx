import { Platform } from "react-native";
import Input from "../../../../components/atoms/Input/Input";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false };
const LINK = { ...VERBATIM, inputMode: "url" };
// Dates and coordinates need a hyphen, a point and a comma, which the number pads do not all have.
const FIGURES = { ...VERBATIM, keyboardType: Platform.select({ ios: "numbers-and-punctuation" }) };

const INPUT_BY_TYPE = {
    paragraph: { ...VERBATIM, multiline: true },
    hours: { ...VERBATIM, multiline: true },
    link: LINK,
    image: LINK,
    whole: { inputMode: "numeric" },
    phone: { inputMode: "tel" },
    date: FIGURES,
    videoTime: FIGURES,
    coordinates: FIGURES,
};

/**
 * A text box with the keypad that its field needs.
 * @param {import("../Field").ControlProps} props
 */
const TextControl = ({ field, label, value, onChange, isInvalid, disabled, inputRef }) => (
    <Input
        ref={inputRef}
        label={label}
        value={value}
        onChangeText={onChange}
        isInvalid={isInvalid}
        readOnly={disabled}
        autoComplete="off"
        {...INPUT_BY_TYPE[field.type]}
    />
);

export default TextControl;
