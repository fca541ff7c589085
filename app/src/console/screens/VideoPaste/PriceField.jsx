import { PRICE_LEVELS } from "@foodmap/core/enums";
import { useTranslation } from "react-i18next";
import FormField from "../../../components/molecules/FormField/FormField";
import { priceSigns } from "../../../i18n/filterText";
import Choices from "../../components/Choices";
import { optionText, problemText } from "../../wording";

/**
 * @param {object} props
 * @param {string} props.label
 * @param {number | null} props.value
 * @param {(level: number) => void} props.onChange
 * @param {import("@foodmap/core/problems").Problem} [props.problem]
 * @param {boolean} [props.isBrief] Signs only, without their amounts
 */
const PriceField = ({ label, value, onChange, problem, isBrief = false }) => {
    const { t } = useTranslation("console");
    return (
        <FormField label={label} error={problemText(t, problem)}>
            <Choices
                {...{ label, value, onChange }}
                options={PRICE_LEVELS}
                titleOf={(level) => (isBrief ? priceSigns(level) : optionText(t, "priceLevel", level))}
            />
        </FormField>
    );
};

export default PriceField;
