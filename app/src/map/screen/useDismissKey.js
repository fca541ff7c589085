import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { onDismissKey } from "../../platform/dismissKey";

/**
 * Has Android's Back, or Escape on the web, call `dismiss` while this screen is in front.
 * @param {(() => void) | null} dismiss Null leaves the key alone
 */
export const useDismissKey = (dismiss) =>
    useFocusEffect(useCallback(() => (dismiss ? onDismissKey(dismiss) : undefined), [dismiss]));
