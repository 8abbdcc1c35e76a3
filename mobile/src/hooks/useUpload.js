import { inMegabytes } from '@outturn/domain/limits';
import { useState } from 'react';
import { toast } from '../components/Toasts';
import { useWording } from '../i18n/wording';

/** `send(file, start)` refuses a file that is too large before it leaves, and keeps `progress` for a `LabelledBar`. */
export function useUpload(mostBytes) {
  const { t, format } = useWording();
  const [share, setShare] = useState(null);

  async function send(file, start) {
    if (!file) return null;
    if (file.size > mostBytes)
      return void toast.refused(t('refusal.tooLarge', { megabytes: inMegabytes(mostBytes) }));
    setShare(0);
    return start(({ progress = 0 }) => setShare((current) => (current === null ? null : progress))).finally(
      () => setShare(null),
    );
  }

  return {
    send,
    progress: share !== null && {
      share,
      label: t(share < 1 ? 'common.uploading' : 'common.processing'),
      figure: format.percent(share),
    },
  };
}
