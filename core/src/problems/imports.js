/** Why an import refuses a row that it could read, or warns of one. */
export default {
    jobTooLarge: "The list needs more memory or time than the server allows. Split it",
};
