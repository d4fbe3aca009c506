/** How well one query word matches one record, out of 100. */
export const SCORES = {
  exact: 100,
  phonetic: 90,
  exactPrefix: 85,
  /** Deducted up to three times as the phonetic distance grows. */
  distanceStep: 10,
  prefixPenalty: 15,
  /** For a translation, stem or acronym of the typed word. */
  variantPenalty: 5,
  /** Puts the best match in a description below the worst in a title. */
  descriptionPenalty: 45,
  /** The lowest score of a whole word that is spelled almost as typed. */
  close: 80,
  /** The highest score of a match that needs nearly all of the accepted distance. */
  loose: 60,
  /** For a title that has no word beyond the query's. */
  wholeTitleBonus: 4,
  /** For each optional query word that a title or category has. */
  optionalWordBonus: 10,
};
