export { planOf, type PlanState } from './plan';
