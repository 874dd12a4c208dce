import { useState } from 'react';
import { LARGEST_BACKUP_MB, type OrProblem, type Problem } from '../../storage/backup/format';
import { MAX_ENTRIES } from '../../utils/form/limits';
import { useWording } from '../state/useWording';

interface Task<Result> {
  isBusy?: boolean;
  problem?: Problem;
  result?: Result;
}

/** One slow step of making or opening a backup file, with its result or the words for its problem. */
export function useBackupTask<Result extends object>() {
  const { t } = useWording();
  const [task, setTask] = useState<Task<Result>>({});
  function run(work: () => Promise<OrProblem<Result>>): void {
    if (task.isBusy) return;
    setTask({ isBusy: true });
    work().then(
      (outcome) => setTask(typeof outcome === 'string' ? { problem: outcome } : { result: outcome }),
      () => setTask({ problem: 'failed' }),
    );
  }
  const limit = task.problem === 'tooManyEntries' ? MAX_ENTRIES : LARGEST_BACKUP_MB;
  const message = task.problem && t(`backup.problem.${task.problem}`, { limit });
  return { ...task, message, run, reset: () => setTask({}) };
}
