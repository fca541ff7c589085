import { StatusBar } from "expo-status-bar";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import Toast from "./components/molecules/Toast/Toast";
import DataProvider from "./data/DataProvider";
import Navigation from "./navigation/Navigation";
import { GestureRoot } from "./platform/gestures";
import ThemeProvider from "./theme/ThemeProvider";

const App = () => (
    <GestureRoot>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="light" />
            <ThemeProvider>
                <DataProvider>
                    <Navigation />
                    <Toast />
                </DataProvider>
            </ThemeProvider>
        </SafeAreaProvider>
    </GestureRoot>
);

export default App;
