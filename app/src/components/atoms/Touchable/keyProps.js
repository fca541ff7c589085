/** A phone's own focus system presses a control, whatever its role. */
export const keyProps = () => null;
