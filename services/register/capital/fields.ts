export { describeCapitalChange } from './wording';
