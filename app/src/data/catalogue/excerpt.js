import { createContext } from "react";
import { EMPTY_CATALOGUE } from "../../domain/catalogue/mergeCatalogue";
import { pageExcerpt } from "../../platform/pageExcerpt";

/** The part of the catalogue that came with a shared link, so that its page need not wait for the rest. */
export const EXCERPT = { ...EMPTY_CATALOGUE, ...pageExcerpt };

/** Where this holds an excerpt, `useCatalogue` gives it as a catalogue that is still loading. */
export const ExcerptContext = createContext(null);
