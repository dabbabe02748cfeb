export { CommunityRulesScreen as default } from '../../src/features/legal/CommunityRulesScreen';
