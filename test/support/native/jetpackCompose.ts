// expo-router imports these views for toolbars that the app does not use. Loading them takes seconds in each test file,
// because jest-expo searches the disk for a mock of each view.
export {};
