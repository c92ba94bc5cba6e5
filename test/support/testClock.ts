/** The current time in every test. */
export const TEST_NOW = new Date(2027, 0, 15, 12);
