export { findStation, getNetwork, getStation } from './network';
export { listSourceGroups } from './sources';
