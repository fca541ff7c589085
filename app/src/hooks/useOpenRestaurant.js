import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Gives a stable function that opens a restaurant's Detail. */
export const useOpenRestaurant = () => {
    const navigation = useNavigation();
    return useCallback(({ id }) => navigation.navigate("RestaurantDetail", { id }), [navigation]);
};
