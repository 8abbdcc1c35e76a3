import { useEffect, useEffectEvent } from 'react';
import { ActionSheetIOS } from 'react-native';
import { useWording } from '../../i18n/wording';

/** iOS's own menu. It is gone before a choice opens a picker, which iOS cannot show while another modal closes. */
export function ActionSheet({ title, options, onChoose, onClose }) {
  const { t } = useWording();
  const show = useEffectEvent(() =>
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title,
        options: [...options.map(({ label }) => label), t('common.close')],
        cancelButtonIndex: options.length,
      },
      (index) => (options[index] ? onChoose(options[index]) : onClose()),
    ),
  );
  useEffect(() => void show(), []);
  return null;
}
