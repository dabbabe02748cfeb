export { InsightsScreen as default } from '../src/features/insights/InsightsScreen';
