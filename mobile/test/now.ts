/** The instant at which every test starts: noon on Friday, 2 July 2027. */
export const TEST_NOW = '2027-07-02T12:00:00Z';
