export { findPass, findProduct, listProductGroups } from './catalog';
export { getNationalPass, getNationalPassPurchaseUrl } from './nationalPass';
