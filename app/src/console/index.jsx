import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState } from "react";
import { restoreDrafts } from "./drafts";
import { addConsoleTexts } from "./wording";
import { useGoBack } from "../hooks/useGoBack";
import ConsoleBin from "./screens/Bin";
import ConsoleForm from "./screens/Form";
import ConsoleHome from "./screens/Home";
import ConsoleImport from "./screens/Import";
import ConsoleImports from "./screens/Imports";
import ConsoleList from "./screens/List";
import ConsoleNeedsHours from "./screens/NeedsHours";
import ConsoleMerge from "./screens/Merge";
import ConsolePlaceWinner from "./screens/PlaceWinner";
import ConsoleProviderLinks from "./screens/ProviderLinks";
import ConsoleVideoPaste from "./screens/VideoPaste";
import Gate from "./Gate";

addConsoleTexts();

const Stack = createNativeStackNavigator();

/** The curator console: a stack of its own, which is loaded when it is first opened. */
const Console = () => {
    const leave = useGoBack();
    const [isReady, setIsReady] = useState(false);

    // Pages wait for the drafts, which would otherwise push a menu down under the curator's finger.
    useEffect(() => {
        restoreDrafts().then(() => setIsReady(true));
    }, []);

    const screenLayout = ({ route, children }) => (
        <Gate kind={route.params?.kind} isReady={isReady} onLeave={leave}>
            {children}
        </Gate>
    );

    return (
        <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
            <Stack.Screen name="ConsoleHome" component={ConsoleHome} />
            <Stack.Screen name="ConsoleList" component={ConsoleList} />
            <Stack.Screen name="ConsoleForm" component={ConsoleForm} />
            <Stack.Screen name="ConsoleNeedsHours" component={ConsoleNeedsHours} />
            <Stack.Screen name="ConsoleProviderLinks" component={ConsoleProviderLinks} />
            <Stack.Screen name="ConsoleImport" component={ConsoleImport} />
            <Stack.Screen name="ConsoleImports" component={ConsoleImports} />
            <Stack.Screen name="ConsoleMerge" component={ConsoleMerge} />
            <Stack.Screen name="ConsoleBin" component={ConsoleBin} />
            <Stack.Screen name="ConsolePlaceWinner" component={ConsolePlaceWinner} />
            <Stack.Screen name="ConsoleVideoPaste" component={ConsoleVideoPaste} />
        </Stack.Navigator>
    );
};

export default Console;
