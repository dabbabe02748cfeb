export { BulkAddScreen as default } from '../../../src/features/bulkAdd/BulkAddScreen';
