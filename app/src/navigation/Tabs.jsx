import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { noteMapShown } from "../map/chosenTime/useChosenAt";
import MapScreen from "../map/screen";
import Products from "../screens/Products";
import Saved from "../screens/Saved";
import AnalyticsNote from "./AnalyticsNote/AnalyticsNote";
import Scene from "./Scene";
import TabBar from "./TabBar/TabBar";

const Tab = createBottomTabNavigator();

// For the reason that Scene.jsx gives, Android's maps must stay on the window.
const KEPT_ATTACHED = Platform.OS === "android" && { detachInactiveScreens: false };

/** Under a page that a link opened, the map is not built until the diner goes to it. */
const RestaurantMap = () => {
    const isFocused = useIsFocused();
    const [wasShown, setWasShown] = useState(false);
    if (isFocused && !wasShown) setWasShown(true);
    return wasShown ? <MapScreen mode="restaurants" /> : null;
};
const AwardMap = () => <MapScreen mode="awards" />;
const renderTabBar = (props) => <TabBar {...props} />;
const renderScene = ({ children }) => <Scene>{children}</Scene>;
const mapListeners = (mode) => ({ focus: () => noteMapShown(mode) });

const Tabs = () => {
    const { t } = useTranslation();
    const options = (mode, icon) => ({ title: t(`tabs.${mode}`), icon });
    return (
        <>
            <Tab.Navigator
                {...KEPT_ATTACHED}
                tabBar={renderTabBar}
                screenLayout={renderScene}
                screenOptions={{ headerShown: false }}
            >
                <Tab.Screen
                    name="Restaurants"
                    component={RestaurantMap}
                    options={options("restaurants", "restaurant")}
                    listeners={mapListeners("restaurants")}
                />
                <Tab.Screen
                    name="Awards"
                    component={AwardMap}
                    options={options("awards", "trophy")}
                    listeners={mapListeners("awards")}
                />
                <Tab.Screen name="Products" component={Products} options={options("products", "basket")} />
                <Tab.Screen name="Saved" component={Saved} options={options("saved", "heart")} />
            </Tab.Navigator>
            <AnalyticsNote />
        </>
    );
};

export default Tabs;
