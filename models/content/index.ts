export { findStation, getStation } from './network';
export { listNearestStations } from './search/nearestStations';
export { searchStations } from './search/searchStations';
export { listCommonStations } from './search/summaries';
export { prepareStationSearch } from './search/terms';
export { listSourceGroups } from './sources';
