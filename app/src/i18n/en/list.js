export default {
    upTo: "Up to",
    places_one: "place",
    places_other: "places",
    fromPlace: "Distances from {{name}}",
    fromMap: "Distances from the map's centre",
    sort: "Sort by",
    sortedBy: "Sort by: {{order}}",
    order: { distance: "Nearest", name: "Name", newest: "Newest video", recommended: "Most recommended" },
    chosenTime: "Status at {{time}}, {{day}}",
    showNow: "Back to now",
};
