/** Must equal the divisor in archive_entries_search_index. */
const BUCKET_SIZE = 8192;
/** A sixth of the buckets, which cost half as much as one scan of the whole index. The newest can be nearly empty. */
const RECENT_BUCKET_COUNT = 'greatest(2, least(8, newest_bucket / 6))';
const SPARSE_MATCH_LIMIT = 1000;

const PAGING_COLUMNS = 'sequence_number, contributor_id, is_hidden, is_listed';
const MATCH_COLUMNS = `ctid AS row_id, ${PAGING_COLUMNS}`;

/**
 * Selects MATCH_COLUMNS of the entries below `upperBound` that meet `matchCondition`, newest first.
 *
 * GIN returns matches unordered, so each bucket is read and sorted separately. The four branches run lazily and in
 * order, and stop when the caller's LIMIT is reached:
 * 1. the newest `scanCount` entries, without GIN; they fill the page when most of a bucket's pages would be read;
 * 2. the recent buckets, which fill the page of most searches;
 * 3. one scan of the whole index, if it finds few enough matches to sort; this costs a third of visiting every bucket;
 * 4. otherwise the remaining buckets.
 */
export function buildOrderedMatchesQuery(matchCondition: string, upperBound: string, scanCount: number): string {
  const unscannedCondition = 'sequence_number + 0 < (SELECT scan_start FROM bounds)';
  // LATERAL forces a nested loop, which keeps the bucket order. `+ 0` rules out a scan of the sequence number index.
  const buildBucketsQuery = (firstBucket: string, lastBucket: string) => `
    SELECT entry.* FROM generate_series((SELECT ${firstBucket} FROM bounds), (SELECT ${lastBucket} FROM bounds), -1) bucket,
    LATERAL (
      SELECT ${MATCH_COLUMNS} FROM archive_entries entry
      WHERE sequence_number / ${BUCKET_SIZE} = bucket AND ${matchCondition} AND ${unscannedCondition}
      ORDER BY sequence_number + 0 DESC
    ) entry`;

  return `
    WITH bounds AS (
      SELECT scan_start, newest_bucket, newest_bucket - ${RECENT_BUCKET_COUNT} AS older_bucket FROM (
        SELECT least(${upperBound}, coalesce(max(sequence_number), 0) + 1) - ${scanCount} AS scan_start FROM archive_entries
      ) scan, LATERAL (SELECT (scan_start - 1) / ${BUCKET_SIZE} AS newest_bucket) newest
    ), all_matches AS MATERIALIZED (
      SELECT ${MATCH_COLUMNS} FROM archive_entries entry
      WHERE (SELECT older_bucket >= 0 FROM bounds) AND ${matchCondition}
    ), sampled_matches AS (
      TABLE all_matches LIMIT ${SPARSE_MATCH_LIMIT}
    )
    (SELECT row_id, ${PAGING_COLUMNS} FROM (
       SELECT ${MATCH_COLUMNS}, ${matchCondition} AS is_match FROM archive_entries entry
       WHERE sequence_number >= (SELECT scan_start FROM bounds) AND sequence_number < ${upperBound}
       ORDER BY sequence_number DESC OFFSET 0
     ) entry WHERE is_match)
    UNION ALL ${buildBucketsQuery('newest_bucket', 'greatest(older_bucket + 1, 0)')}
    UNION ALL (
      SELECT * FROM sampled_matches
      WHERE (SELECT count(*) FROM sampled_matches) < ${SPARSE_MATCH_LIMIT}
        AND sequence_number / ${BUCKET_SIZE} <= (SELECT older_bucket FROM bounds)
      ORDER BY sequence_number DESC
    )
    UNION ALL ${buildBucketsQuery('older_bucket', '0')} WHERE (SELECT count(*) FROM sampled_matches) = ${SPARSE_MATCH_LIMIT}`;
}
