import { useTranslation } from "react-i18next";
import Choices from "../../../components/Choices";
import { optionText } from "../../../wording";

/** @param {import("../Field").ControlProps} props */
const ChoiceControl = ({ field: { name, options }, label, value, onChange, disabled }) => {
    const { t } = useTranslation();
    const titleOf = (option) => optionText(t, name, option);
    return <Choices {...{ label, options, titleOf, value, onChange, disabled }} />;
};

export default ChoiceControl;
