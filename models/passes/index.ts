export { getNationalPassPurchaseUrl } from './nationalPass';
