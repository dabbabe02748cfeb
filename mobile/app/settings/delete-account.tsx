export { DeleteAccountScreen as default } from '../../src/features/accountDeletion/DeleteAccountScreen';
