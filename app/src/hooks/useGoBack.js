import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Goes back, or to the map when a link opened this screen with nothing under it. */
export const useGoBack = () => {
    const navigation = useNavigation();
    return useCallback(
        () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate("Tabs")),
        [navigation],
    );
};
