/**
 * What can be wrong with a field, in English. The app translates by the same keys, and fills in `{{max}}` and `{{min}}`.
 */
export const PROBLEM_MESSAGES = {
    required: "Required",
    tooLong: "Use at most {{max}} characters",
    badCharacters: "Remove the control characters",
    notText: "Must be text",
    notChoice: "Choose one of the listed values",
    notInRange: "Must be a number from {{min}} to {{max}}",
    notWholeInRange: "Must be a whole number from {{min}} to {{max}}",
    notBoolean: "Must be true or false",
    notId: "Must be a UUID",
    notHttps: "Must be a link that starts with https://",
    notDate: "Must be a date, as YYYY-MM-DD",
    notMonth: "Must be a month, as YYYY-MM",
    notInstant: "Must be an ISO 8601 time",
    notPhone: "Must be a phone number",
    notCoordinates: "Must be a latitude and longitude in Taiwan, such as 25.0330, 121.5654",
    linkWithoutPoint:
        "This link holds no coordinates. Open it in a browser and copy the long address, or copy the pin's coordinates",
    labelNeedsOther: "Only the category Other takes a label",
    notFound: "This record no longer exists",
    cannotChange: "Cannot be changed",
    alreadyInEdition: "This restaurant is already in this edition",
    latestNeeded: "Make another edition the latest instead",
    latestNeedsPublished: "Only a published edition can be the latest",
    notImage: "Must be a JPEG, PNG, WebP, GIF or AVIF image",
};

/**
 * A problem as an English sentence.
 * @param {{ problem: string, min?: number, max?: number }} problem
 */
export const problemMessage = ({ problem, ...values }) =>
    PROBLEM_MESSAGES[problem].replace(/{{(\w+)}}/g, (_, name) => values[name]);
