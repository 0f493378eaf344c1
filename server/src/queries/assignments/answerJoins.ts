/** Joins each row of `answers` to its latest version, as `answer_versions`. */
export const JOIN_LATEST_VERSION = `
  JOIN answer_versions ON answer_versions.answer_id = answers.id
                      AND answer_versions.version_number = answers.latest_version_number`;

/** Joins each row of `answer_versions` to its current grade, if it has one, as `grade`. */
export const JOIN_CURRENT_GRADE = `
  LEFT JOIN LATERAL (
    SELECT * FROM grades WHERE grades.version_id = answer_versions.id
    ORDER BY grades.revision DESC LIMIT 1
  ) AS grade ON true`;
