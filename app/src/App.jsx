import { StatusBar } from "expo-status-bar";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import Toast from "./components/molecules/Toast/Toast";
import DataProvider from "./data/DataProvider";
import Navigation from "./navigation/Navigation";
import { GestureRoot } from "./platform/gestures";

const App = () => (
    <GestureRoot>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="light" />
            <DataProvider>
                <Navigation />
                <Toast />
            </DataProvider>
        </SafeAreaProvider>
    </GestureRoot>
);

export default App;
