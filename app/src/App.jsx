import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import Toast from "./components/molecules/Toast/Toast";
import DataProvider from "./data/DataProvider";
import Navigation from "./navigation/Navigation";

const App = () => (
    <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="light" />
            <DataProvider>
                <Navigation />
                <Toast />
            </DataProvider>
        </SafeAreaProvider>
    </GestureHandlerRootView>
);

export default App;
