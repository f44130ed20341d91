/** The seed of every fast-check property. fast-check prints it with a failure. */
export const PROPERTY_SEED = 20270109;
