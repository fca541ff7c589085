import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import App from "./src/App";

preventAutoHideAsync();
registerRootComponent(App);
