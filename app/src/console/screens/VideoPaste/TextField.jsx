import { useTranslation } from "react-i18next";
import Input from "../../../components/atoms/Input/Input";
import FormField from "../../../components/molecules/FormField/FormField";
import { problemText } from "../../wording";

/**
 * A text box with its label and its problem. Other props go to `Input`.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.help]
 * @param {import("@foodmap/core/problems").Problem} [props.problem]
 * @param {React.ReactNode} [props.children] Shown under the box
 */
const TextField = ({ label, help, problem, children, ...rest }) => {
    const { t } = useTranslation("console");
    return (
        <FormField label={label} help={help} error={problemText(t, problem)}>
            <Input label={label} isInvalid={Boolean(problem)} autoCapitalize="none" autoCorrect={false} {...rest} />
            {children}
        </FormField>
    );
};

export default TextField;
