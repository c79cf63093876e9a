/** Increment when a change alters results, so that stored rides are analysed again. */
export const ANALYSIS_VERSION = 1;
