// What is the same in both themes. Colours are in light.js and dark.js.

/** Pass these through `scaleText` in a style. `AppText` already does. */
export const fontSizes = { tag: 11, caption: 12, label: 13, body: 14, subtitle: 16, title: 18, display: 22 };

export const spacing = { hair: 2, xxs: 4, xs: 6, sm: 8, md: 10, lg: 12, xl: 14, xxl: 16, xxxl: 20 };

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
    userDot: 16,
    wideFrom: 600,
    smallBelow: 640,
    shortBelow: 480,
    content: 960,
};

export const opacities = { pressed: 0.85, pressedPlain: 0.6, disabled: 0.45 };
