export { payeeIdsOf } from './accounts';
