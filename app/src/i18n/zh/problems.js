import fields from "./problems/fields.js";
import files from "./problems/files.js";
import imports from "./problems/imports.js";
import places from "./problems/places.js";
import records from "./problems/records.js";
import requests from "./problems/requests.js";

/** The English sentences are in core, under the same codes. */
export default { ...fields, ...records, ...requests, ...files, ...imports, ...places };
