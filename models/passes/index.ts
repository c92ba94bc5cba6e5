export { findPass, findProduct, listProductGroups } from './catalog';
export { getNationalPass, getNationalPassPurchaseUrl, isNationalProduct } from './nationalPass';
