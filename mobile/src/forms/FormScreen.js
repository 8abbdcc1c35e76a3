import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '../components/Button';
import { useConfirm } from '../components/Confirm';
import { Notice } from '../components/Notice';
import { toast } from '../components/Toasts';
import { ChangesBetween } from '../history/Changes';
import { useWording } from '../i18n/wording';
import { usePlatform } from '../runtime';
import { handBack } from './added';
import { FormShellContext } from './Field';
import { FormFrame } from './FormFrame';
import { useSaving } from './useSaving';

/** The values with whatever could not be read left empty, so that previews can work with them. */
const understood = (values) =>
  JSON.parse(JSON.stringify(values, (_name, value) => (value?.problem ? null : value)));

function useLeaveGuard(isGuarded) {
  const { t } = useWording();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const { guardUnload } = usePlatform();

  usePreventRemove(isGuarded, async ({ data }) => {
    const question = {
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      action: t('form.discard'),
      decline: t('form.keepEditing'),
      isDestructive: true,
    };
    if (await confirm(question)) navigation.dispatch(data.action);
  });
  useEffect(() => (isGuarded ? guardUnload?.() : undefined), [isGuarded, guardUnload]);
}

/**
 * The one form screen. `request(body, values)` describes its write. First, `check(values)` may give problems
 * that stop it, and then `ask(values)` questions to put. `submits` are its buttons, each with the `fields` it
 * adds. Once saved it closes, or `opens` the new record's screen. `children` may be a function of the present
 * values and `{ set }`.
 */
export function FormScreen({ title, subtitle, submits, opens, done, onSaved, children, ...saving }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const { params } = useRoute();
  const scroller = useRef(null);
  const [shownFields] = useState(() => new Set());
  const {
    form,
    submit,
    isDirty,
    isSubmitting,
    saved,
    refusals = [],
    overtaken,
  } = useSaving({ ...saving, shownFields });
  const buttons = submits ?? [{ label: t('common.save') }];
  useLeaveGuard(isDirty && !saved);

  const finish = useEffectEvent(() => {
    if (onSaved) return onSaved(saved);
    toast.done(done ?? t('form.saved'));
    if (params?.returns) handBack({ to: params.returns, record: saved });
    return opens && !params?.returns ? navigation.replace(opens, { id: saved.id }) : navigation.goBack();
  });
  useEffect(() => void (saved && finish()), [saved]);

  const set = (fields) =>
    Object.entries(fields).forEach(([name, value]) =>
      form.setValue(name, value, { shouldDirty: true, shouldValidate: value !== null }),
    );

  // Enter takes the first button, which is the more cautious where there are two.
  const shell = { shownFields, scroller, onEnter: () => !isSubmitting && submit(buttons[0].fields) };

  return (
    <FormProvider {...form}>
      <FormShellContext value={shell}>
        <FormFrame
          title={title}
          subtitle={subtitle}
          scroller={scroller}
          note={
            overtaken ? (
              <Notice tone="amber" text={t('form.overtaken')}>
                <ChangesBetween before={overtaken} after={saving.record} />
              </Notice>
            ) : (
              refusals.length > 0 && <Notice tone="red" text={refusals} />
            )
          }
          actions={buttons.map(({ label, kind = 'primary', fields }) => (
            <Button
              key={label}
              writes
              grow
              kind={kind}
              label={label}
              isBusy={isSubmitting}
              onPress={() => submit(fields)}
            />
          ))}
        >
          {typeof children === 'function' ? children(understood(form.watch()), { set }) : children}
        </FormFrame>
      </FormShellContext>
    </FormProvider>
  );
}
