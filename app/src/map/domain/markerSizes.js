/** The room that each thing on the map takes, in points. None of it grows with the reader's text size. */
export const MARKER_SIZES = {
    dot: 14,
    pin: 40,
    picture: 20,
    numbered: 30,
    tinyCluster: 16,
    smallCluster: 26,
    cluster: 36,
    largeCluster: 42,
    station: 16,
    nameText: 12,
    nameHeight: 16,
    widestName: 104,
};
