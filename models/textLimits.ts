/** The server's limits, for checking forms offline. A test compares them with its OpenAPI file. */
export const PROFILE_MAX_LENGTHS = {displayName: 120, company: 120};

export const PROJECT_MAX_LENGTHS = {
  name: 120,
  siteAddress: 300,
  clientName: 120,
  notes: 2000,
};

/** Of a weld's note or the reason for marking it invalid. */
export const REVIEW_TEXT_MAX_LENGTH = 2000;
