import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { hide as hideSplash } from "expo-splash-screen";
import { lazy, useRef } from "react";
import { useTranslation } from "react-i18next";
import { track } from "../data/analytics";
import { oncePer } from "../domain/collections/memo";
import { useAppLanguage } from "../hooks/useAppLanguage";
import Channel from "../screens/Channel";
import NotFound from "../screens/NotFound";
import ProductDetail from "../screens/ProductDetail";
import RestaurantDetail from "../screens/RestaurantDetail";
import Search from "../screens/Search";
import Settings from "../screens/Settings";
import SharedList from "../screens/SharedList";
import Video from "../screens/Video";
import { useTheme } from "../theme/useTheme";
import { linking } from "./linking";
import Scene, { STACK_OPTIONS } from "./Scene";
import ScreenBoundary from "./ScreenBoundary";
import Tabs from "./Tabs";

// Diners never download the console, nor the schemas that it brings.
const Console = lazy(() => import("../console"));

const Stack = createNativeStackNavigator();

const navigationTheme = oncePer(({ name, colors }) => ({
    ...DefaultTheme,
    dark: name === "dark",
    colors: { ...DefaultTheme.colors, primary: colors.action, background: colors.page, card: colors.surface },
}));

const screenLayout = ({ children }) => (
    <Scene>
        <ScreenBoundary>{children}</ScreenBoundary>
    </Scene>
);

/** Every screen, and the links that lead to them. */
const Navigation = () => {
    useAppLanguage();
    const theme = useTheme();
    const { t } = useTranslation();
    const formatter = (options) => [options?.title, t("appName")].filter(Boolean).join(" · ");
    const container = useNavigationContainerRef();
    const lastScreen = useRef(null);

    const trackScreen = () => {
        const screen = container.getCurrentRoute().name;
        if (screen !== lastScreen.current) track("screen_view", { screen });
        lastScreen.current = screen;
    };
    const start = () => {
        hideSplash();
        trackScreen();
    };

    return (
        <NavigationContainer
            ref={container}
            linking={linking}
            theme={navigationTheme(theme)}
            documentTitle={{ formatter }}
            onReady={start}
            onStateChange={trackScreen}
        >
            <Stack.Navigator screenLayout={screenLayout} screenOptions={STACK_OPTIONS}>
                <Stack.Screen name="Tabs" component={Tabs} />
                <Stack.Screen name="RestaurantDetail" component={RestaurantDetail} />
                <Stack.Screen name="ProductDetail" component={ProductDetail} />
                <Stack.Screen name="Video" component={Video} />
                <Stack.Screen name="Channel" component={Channel} />
                <Stack.Screen name="SharedList" component={SharedList} />
                <Stack.Screen name="Search" component={Search} options={{ animation: "fade" }} />
                <Stack.Screen name="Settings" component={Settings} options={{ title: t("settings") }} />
                <Stack.Screen name="Console" component={Console} />
                <Stack.Screen name="NotFound" component={NotFound} options={{ title: t("notFound.title") }} />
            </Stack.Navigator>
        </NavigationContainer>
    );
};

export default Navigation;
