import { useState } from 'react';
import { useAccount } from '../account';
import { ApiError } from '../api/http';
import { useConfirm } from '../components/Confirm';
import { toast } from '../components/Toasts';
import { useWording } from '../i18n/wording';
import { randomKey } from '../lib/randomKey';
import { readOptions } from '../query/options';
import { useRuntime } from '../runtime';

/** `write(request, key)` sends a write and refreshes what it touches. Offline it is refused, never queued. */
export function useWrite() {
  const account = useAccount();
  const { connection, session } = useRuntime();

  return async ({ kind, id, answers, ...config }, key = randomKey()) => {
    if (!connection.store.getState().isOnline) throw new ApiError({ code: 'offline' });
    try {
      const answer = await account.send({
        ...config,
        headers: { ...config.headers, 'Idempotency-Key': key },
      });
      if (answers)
        account.queryClient.setQueryData(readOptions(account, answers(answer.id)).queryKey, answer);
      if (kind === 'me') session.updateUser(answer);
      return answer;
    } finally {
      // Also after a refusal, which often means that the record has changed.
      account.refresher.afterWrite({ kind, id });
    }
  };
}

/**
 * For an action without a form. `run(work, { ask, done })` asks first if there is a question, sends the request
 * (or runs `work(write)`), shows how it went and gives the answer, or undefined.
 */
export function useAction() {
  const write = useWrite();
  const confirm = useConfirm();
  const { errorText } = useWording();
  const [isBusy, setBusy] = useState(false);

  async function run(work, { ask, done } = {}) {
    if (ask && !(await confirm(ask))) return undefined;
    setBusy(true);
    try {
      const answer = await (typeof work === 'function' ? work(write) : write(work));
      if (done && answer) toast.done(done);
      return answer;
    } catch (error) {
      toast.refused(errorText(error));
      return undefined;
    } finally {
      setBusy(false);
    }
  }

  return { run, isBusy };
}
