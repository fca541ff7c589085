/** Why an import refuses a row that it could read, or warns of one. */
export default {
    jobTooLarge: "The list needs more memory or time than the server allows. Split it",
    alreadyUndone: "This import has already been undone",
    noSuchImport: "There is no such import",

    fieldMissing: "The {{field}} is missing.",
    fieldNotAccepted: 'The {{field}} "{{value}}" is not accepted: {{reason}}.',
    priceMissing: "The price is missing. Fill in a price column, or give a price for rows that lack one (--price).",
    channelMissing: "The channel is missing. Fill in a channel column, or name one for rows that lack it (--channel).",
    rowYearMissing: "The year is missing. Fill it in, or give a year for the file (--year).",

    placeCandidate: '"{{name}}" at "{{where}}" ({{placeId}})',
    moreCandidates: "and {{count}} more",
    noSpotNoPlace:
        "The coordinates are missing, and neither its address nor its name and county place it. Add its latitude and longitude.",
    noSpotSeveralPlaces:
        "The coordinates are missing. It could be {{candidates}}. Add the right placeId, or its latitude and longitude.",
    linkedToNone: "It could be {{candidates}}, so it was linked to none.",
    sharesContact:
        "It has the phone and house number of {{candidates}}. If it is that shop, add its placeId to the row.",
    winnerUnplaced: "It has no place yet, so it is listed as an unplaced winner.",
    winnerUnplacedAmong: "It could be {{candidates}}, so it is listed as an unplaced winner.",

    countyInNeither: "The county could be {{first}} or {{second}}, and the coordinates are in neither.",
    countyUnknown: "The coordinates are at sea or abroad. Check them, or add the county.",
    pinInOtherCounty: "The row says {{county}}, but its coordinates are in {{actual}}. Check the pin.",
    pinAtSea: "The row says {{county}}, but its coordinates are at sea or abroad. Check the pin.",
    movedToCounty: "Its pin moves from {{from}} to {{to}}. Check the pin and the county.",
    movedToSea: "Its pin moves out to sea or abroad. Check the pin.",

    samePlace: "It is the same place as row {{row}}.",
    samePlaceOtherHours: "Row {{row}} is the same place with other hours, and those were kept.",
    samePlaceInBusiness: "Row {{row}} is the same place and says that it is in business, so it was not closed.",
    sameProduct: "It is the same product as row {{row}}.",
    sameProductOtherQuote: "Row {{row}} already has this product, with another quote. Keep one of the two.",
    sameWinner: "It is the same winner as row {{row}}.",
    sameWinnerOtherCategory: 'Row {{row}} already has it as "{{category}}", and an edition lists a restaurant once.',

    keptCurators: "Kept what a curator set: {{names}}.",
    keptHours: "Kept the hours that we have, since these are not known to be later. Give the file's date (--as-of).",
    keptReadableHours: "Kept the hours that we have, since these cannot be read.",
    keptClosed: "It stays closed, since the row is not known to be later than its closure.",
    keptPublished: "It stays published: an import never unpublishes.",
    keptFromDraft: "Its restaurant is published and its edition is a draft, so the restaurant was left as it is.",

    noRecommendationMade: "No recommendation was made, since the row has no video link.",
    recommendationWouldShow:
        "Diners would see it at once, under its published restaurant. Publish this import (--publish) to add it.",
    winnerWouldShow:
        "Diners would see it at once, in its published edition. Publish this import (--publish) to add it.",
    severalEditions:
        "{{year}} has several editions: {{titles}}. Name its guide (--guide), or add an editionTitle column.",
    categoryReplaced: 'Its category was "{{category}}", and an edition lists a restaurant once.',
    categoriesWouldChange:
        'This list would change the category of winners that "{{edition}}" has from another list ({{count}}, such as "{{name}}"). If it is another guide, name it (--guide). If it corrects that edition, say so (--replace-categories).',

    tooManyVanished:
        "The file lacks {{count}} places that its source listed before. That is too many to have closed, so none was put in the hours queue.",
};
