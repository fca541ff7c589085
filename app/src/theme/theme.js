/** Every colour, named for its use. Each text colour has a contrast of 4.5 or more on the ground it is used on. */
export const colors = {
    action: "#0B5CDD",
    actionTint: "#E7EFFC",
    selection: "#7284FD",
    selectionTint: "#F1F3FF",
    selectionHalo: "rgba(114, 132, 253, 0.55)",
    heading: "#384684",
    text: "#272727",
    muted: "#707070",
    onAction: "#FFFFFF",
    toastAction: "#93D9F4",
    page: "#F5F5F5",
    surface: "#FFFFFF",
    divider: "#E6E6E6",
    inputBorder: "#919191",
    headerControl: "rgba(0, 0, 0, 0.15)",
    scrim: "rgba(0, 0, 0, 0.5)",
    open: "#177E23",
    openTint: "#DDFBDF",
    closed: "#5C5C5C",
    closedTint: "#EDEDED",
    warning: "#BB4C02",
    warningTint: "#FFF2C5",
    warningDot: "#F5A300",
    danger: "#D70000",
    dangerTint: "#FFF0F0",
    sea: "#CFE6F5",
    land: "#F7F5EF",
    countyBorder: "#ABA799",
    townBorder: "#D9D5C8",
    mapLabel: "#6E6B61",
};

export const gradients = {
    behindText: ["#475EFC", "#1079A2"],
    // White text on this one is unreadable.
    stripe: ["#7284FD", "#93D9F4"],
};

/** Pass these through `scaleText` in a style. `AppText` already does. */
export const fontSizes = { tag: 11, caption: 12, label: 13, body: 14, subtitle: 16, title: 18, display: 22 };

export const spacing = { xxs: 4, xs: 6, sm: 8, md: 10, lg: 12, xl: 14, xxl: 16, xxxl: 20 };

export const radii = { tag: 8, input: 10, button: 12, card: 14, dialog: 18, pill: 20, round: 999 };

export const sizes = {
    target: 44,
    header: 50,
    headerButton: 40,
    tabBar: 58,
    pill: 34,
    avatar: 38,
    iconTile: 32,
    thumbnail: 72,
    picture: 240,
    stripe: 5,
    border: 1,
    iconSmall: 14,
    icon: 18,
    iconLarge: 22,
    iconEmpty: 56,
    dialogIcon: 72,
    dialog: 400,
    sheet: 600,
    multilineInput: 96,
    mapPicker: 320,
    pin: 32,
    pinBorder: 2,
    pinDot: 12,
    cluster: 36,
    largeCluster: 42,
    userDot: 16,
    wideFrom: 600,
    shortBelow: 480,
    content: 960,
};

export const opacities = { pressed: 0.85, pressedPlain: 0.6, disabled: 0.45 };

export const shadows = {
    card: { boxShadow: "0 2px 8px rgba(0, 0, 0, 0.08)" },
    floating: { boxShadow: "0 2px 10px rgba(0, 0, 0, 0.22)" },
    pin: { boxShadow: "0 1px 3px rgba(0, 0, 0, 0.35)" },
};
