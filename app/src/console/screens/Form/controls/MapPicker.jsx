import PinPicker from "../../../components/PinPicker/PinPicker";

/**
 * Places a form's pin from its address, or from a tap on the map.
 * @param {import("../Field").ControlProps} props
 */
const MapPicker = ({ editor: { values }, label, value, onChange, disabled }) => (
    <PinPicker
        address={values.address ?? ""}
        county={values.county}
        label={label}
        value={value}
        onChange={onChange}
        disabled={disabled}
    />
);

export default MapPicker;
