import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useAnalytics } from "./analytics";
import { restoreCatalogue } from "./catalogue/catalogueStore";
import { restoreClock, useClockTicks } from "./clock";
import { queryClient } from "./queryClient";
import { useReportSending } from "./reports";
import { restoreStatuses } from "./status/statusCache";
import { useStatusSync } from "./status/useStatusSync";
import { useAfterLaunch } from "./useAfterLaunch";
import { AuthContext, useAuthValue } from "./useAuth";
import { useCatalogueSync } from "./useCatalogue";
import { onForeground, useConnectionWatch } from "./useConnection";
import { filtersByMode } from "./useFilters";
import { seenRestaurants, useFollowedNotes } from "./useFollowedNews";
import { useLocationWatch } from "./useLocation";
import { preferences } from "./usePreferences";
import { followedChannels, savedItems, useMergeFollowing, visits } from "./savedItems";

// Another browser tab may have changed these.
const restoreChoices = () =>
    Promise.all([preferences, savedItems, visits, followedChannels, seenRestaurants].map((value) => value.restore()));

const restoreDevice = () => {
    const small = Promise.all([restoreChoices(), filtersByMode.restore(), restoreClock().then(restoreStatuses)]);
    // Not waited for: the screens are built while it is read.
    restoreCatalogue();
    return small;
};

const BackgroundJobs = () => {
    useConnectionWatch();
    useCatalogueSync();
    useStatusSync();
    useClockTicks();
    useLocationWatch();
    useAnalytics();
    useReportSending();
    useAfterLaunch();
    useMergeFollowing();
    useFollowedNotes();
    useEffect(() => onForeground(restoreChoices), []);
    return null;
};

/**
 * Reads what the device has kept, then shows its children and keeps their data up to date.
 * @param {{ children: import("react").ReactNode }} props
 */
const DataProvider = ({ children }) => {
    const [isRestored, setIsRestored] = useState(false);
    const auth = useAuthValue();

    useEffect(() => {
        restoreDevice().then(() => setIsRestored(true));
    }, []);

    if (!isRestored) return null;
    return (
        <QueryClientProvider client={queryClient}>
            <BackgroundJobs />
            <AuthContext value={auth}>{children}</AuthContext>
        </QueryClientProvider>
    );
};

export default DataProvider;
