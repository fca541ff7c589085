export default {
    save: "Save",
    unsave: "Remove from Saved",
    empty: "Nothing saved yet",
    emptyHint: "Tap the heart on a restaurant or product.",
    browse: "Find a restaurant",
    withdrawn: "No longer listed",
    remove: "Remove {{name}}",
    removed: "Removed {{name}}",
    removedSeveral: "Removed {{total}} items",
    notStored: "This change could not be stored. Free some space, or it will be lost when the app closes.",
};
