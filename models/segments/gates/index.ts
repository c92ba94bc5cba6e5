export { listFareMedia, listInstructions } from './instructions';
