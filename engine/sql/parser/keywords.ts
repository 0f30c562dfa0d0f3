function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}

/** Words that are names only in quotes. Other keywords, such as `date` or `key`, need none. */
export const RESERVED_WORDS = createWordSet(
  `ALL ALTER AND AS BETWEEN CASE CHECK COLLATE CONSTRAINT CREATE DEFAULT DELETE DISTINCT DROP
  ELSE EXCEPT EXISTS FOREIGN FROM GROUP HAVING IN INSERT INTERSECT INTO IS ISNULL JOIN LIMIT
  NOT NOTNULL NULL ON OR ORDER PRIMARY REFERENCES RETURNING SELECT SET TABLE THEN UNION UNIQUE
  UPDATE USING VALUES WHEN WHERE`,
);

/** Words that can follow an expression or a table, and so are aliases only after AS. */
export const CONTINUATION_WORDS = createWordSet(
  `CROSS END ESCAPE FETCH FOR FULL GLOB ILIKE INDEXED INNER LEFT LIKE MATCH NATURAL OFFSET
  OUTER OVER REGEXP RIGHT WINDOW`,
);

type UnsupportedFeature = [feature: string, advice?: string];

/** SQL that the engine lacks, by the token at which the parser stops. */
export const UNSUPPORTED_FEATURES = new Map<string, UnsupportedFeature>([
  ['===', ['The operator ===', 'Use =.']],
  ['!==', ['The operator !==', 'Use <>.']],
  ['&&', ['The operator &&', 'Use AND.']],
  ['!', ['The operator !', 'Use NOT.']],
  ['::', ['The operator ::', 'Use CAST(value AS type).']],
  [
    '...',
    ['A spread argument', 'Use apply, as in Math.max.apply(NULL, list).'],
  ],
  ['&', ['The bitwise operator &']],
  ['|', ['The bitwise operator |']],
  ['~', ['The bitwise operator ~']],
  ['<<', ['The bitwise operator <<']],
  ['>>', ['The bitwise operator >>']],
  ['->', ['The JSON operator ->', 'Use JSON.parse(column).property.']],
  ['CHECK', ['CHECK', 'Use a custom datatype to validate values.']],
  ['COLLATE', ['COLLATE in this position']],
  [
    'DEFAULT',
    [
      'DEFAULT in this position',
      'Leave a column out of an INSERT to get its default.',
    ],
  ],
  ['FETCH', ['FETCH', 'Use LIMIT.']],
  [
    'FULL',
    ['FULL OUTER JOIN', 'Combine a LEFT JOIN and a RIGHT JOIN with UNION.'],
  ],
  ['GENERATED', ['A GENERATED column']],
  ['GLOB', ['GLOB', 'Use LIKE.']],
  ['ILIKE', ['ILIKE', 'Use LIKE, which ignores case.']],
  ['INDEXED', ['INDEXED BY']],
  ['INTO', ['SELECT INTO', 'Use INSERT INTO ... SELECT.']],
  ['MATCH', ['MATCH', 'Use LIKE.']],
  ['OVER', ['A window function (OVER)']],
  ['REGEXP', ['REGEXP', 'Use /pattern/.test(column).']],
  ['RETURNING', ['RETURNING']],
  ['WINDOW', ['WINDOW']],
]);

export const TRANSACTION_WORDS = createWordSet(
  'BEGIN COMMIT RELEASE ROLLBACK SAVEPOINT START',
);

export const UNSUPPORTED_STATEMENT_WORDS = createWordSet(
  `ANALYZE ATTACH CALL DESCRIBE DETACH EXPLAIN GRANT MERGE PRAGMA REINDEX RENAME REPLACE REVOKE
  SHOW TRUNCATE USE VACUUM`,
);
