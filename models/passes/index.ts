export { getNationalPassPrice, getNationalPassPurchaseUrl } from './nationalPass';
