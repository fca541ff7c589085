/** Why a record or an image cannot be saved, deleted, merged or restored. */
export default {
    noSuchRecord: "There is no such record",
    duplicate_id: "Another record already has this id",
    stale: "Someone else has changed this record since you opened it",
    has_award_entries: "Remove its award entries first",
    edition_in_use: "Remove its award entries first",
    channel_in_use: "Remove its recommendations and products first",
    place_in_use: "Remove its restaurants first",
    imageTooLarge: "Make this image at most {{megapixels}} megapixels, and {{side}} pixels a side",
};
