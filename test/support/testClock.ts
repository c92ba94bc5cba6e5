/** The current time in every test. It is 15 January in Japan, in Europe and in the Americas. */
export const TEST_NOW = new Date('2027-01-15T12:00:00Z');
