import { useTranslation } from "react-i18next";
import Choices from "../../../components/Choices";
import { optionText } from "../../../wording";

/** @param {import("../Field").ControlProps} props */
const ChoiceControl = ({ field: { name, options, optional }, label, value, onChange, disabled }) => {
    const { t } = useTranslation();
    const titleOf = (option) => optionText(t, name, option);
    const choose = (option) => onChange(optional && option === value ? "" : option);
    return <Choices {...{ label, options, titleOf, value, disabled }} onChange={choose} />;
};

export default ChoiceControl;
