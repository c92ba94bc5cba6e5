export { findStation, getStation } from './network';
export { findCity, getLocality } from './search/cities';
export { findLastStretch, findPlace, getChoiceName, isBase, listChoiceStationIds } from './search/places';
export { listNearestStations } from './search/nearestStations';
export { resolveNames } from './search/resolveNames';
export { searchStations, searchStationsByName } from './search/searchStations';
export { listCommonStations } from './search/summaries';
export { prepareStationSearch } from './search/termIndex';
export { listSourceGroups } from './sources';
