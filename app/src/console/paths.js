/** The console's part of the linking config. It stands alone so that the first load can have it without the console. */
export const CONSOLE_LINKING = {
    path: "console",
    initialRouteName: "ConsoleHome",
    screens: {
        ConsoleHome: "",
        ConsoleNeedsHours: "needs-hours",
        ConsoleProviderLinks: "places-service",
        ConsoleVideoPaste: "video",
        ConsoleImport: "import",
        ConsoleImports: "imports",
        ConsoleMerge: "merge",
        ConsoleBin: "bin",
        ConsolePlaceWinner: "place-winner/:id",
        ConsoleList: ":kind",
        ConsoleForm: ":kind/:id",
    },
};
