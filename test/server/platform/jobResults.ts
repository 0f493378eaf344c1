// The queue records a job's success by deleting the job.
export const REFUSE_JOB_RESULTS_SQL = `
  CREATE FUNCTION raise_error() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE data_exception; END';
  CREATE TRIGGER refuse_deletion BEFORE DELETE ON graphile_worker._private_jobs
    FOR EACH ROW EXECUTE FUNCTION raise_error()`;

export const ACCEPT_JOB_RESULTS_SQL = 'DROP FUNCTION raise_error CASCADE';
