import { createStore } from '../utils/createStore';
import { insertElement } from '../utils/insertElement';

/**
 * Runs the async `upload(file, abortSignal)` for up to `concurrency` files at a time. Its state is
 * `{ entries, progress }`: an entry is `{ file, result?, error? }`, in the order of each file's
 * first `enqueueFile`, and `progress` is `{ doneCount, totalCount }`, or null when idle.
 */
export function createUploadQueue({ upload, concurrency = 1 }) {
  const store = createStore({ entries: [], progress: null });
  const entriesByFile = new Map();
  const jobsByFile = new Map();
  let doneCount = 0;

  function advanceQueue() {
    const jobs = [...jobsByFile.values()];
    if (jobs.length === 0) doneCount = 0;
    for (const job of jobs.slice(0, concurrency)) if (!job.controller) runJob(job);
    store.setState({
      entries: [...entriesByFile.values()],
      progress: jobs.length > 0 ? { doneCount, totalCount: doneCount + jobs.length } : null,
    });
  }

  async function runJob(job) {
    const { file } = job;
    job.controller = new AbortController();
    const entry = await upload(file, job.controller.signal).then(
      (result) => ({ file, result }),
      (error) => ({ file, error }),
    );
    if (job.controller.signal.aborted) return;
    entriesByFile.set(file, entry);
    jobsByFile.delete(file);
    doneCount += 1;
    job.resolve(entry);
    advanceQueue();
  }

  /** Uploads or retries each of `files`, unless it is pending or uploaded. */
  function enqueueFiles(files) {
    for (const file of files) {
      if (jobsByFile.has(file) || entriesByFile.get(file)?.result) continue;
      const job = { file };
      job.promise = new Promise((resolve) => (job.resolve = resolve));
      entriesByFile.set(file, { file });
      jobsByFile.set(file, job);
    }
    advanceQueue();
  }

  /** Resolves to the file's entry, which has neither `result` nor `error` if it was cancelled. */
  async function enqueueFile(file) {
    enqueueFiles([file]);
    return jobsByFile.get(file)?.promise ?? entriesByFile.get(file);
  }

  /** Drops the entries of `files` and cancels their uploads. */
  function removeFiles(files) {
    for (const file of files) {
      jobsByFile.get(file)?.controller?.abort();
      jobsByFile.get(file)?.resolve({ file });
      jobsByFile.delete(file);
      entriesByFile.delete(file);
    }
    advanceQueue();
  }

  /** Returns `results` with that of `file`, before the results of the later `orderedFiles`. */
  function insertResult(results, file, orderedFiles = [...entriesByFile.keys()]) {
    const [result, ...laterResults] = orderedFiles
      .slice(orderedFiles.indexOf(file))
      .map((orderedFile) => entriesByFile.get(orderedFile)?.result);
    if (results.includes(result)) return results;
    const index = results.findIndex((other) => laterResults.includes(other));
    if (index < 0) return [...results, result];
    return insertElement(results, index, result);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    enqueueFile,
    enqueueFiles,
    removeFiles,
    insertResult,
    cancelUploads: () => removeFiles([...jobsByFile.keys()]),
  };
}
