import { zodResolver } from '@hookform/resolvers/zod';
import { differences } from '@outturn/domain/edits';
import { describeRefusal } from '@outturn/domain/refusal';
import { problemOf } from '@outturn/domain/validation';
import { useEffect, useEffectEvent, useState } from 'react';
import { get, useForm } from 'react-hook-form';
import { useConfirm } from '../components/Confirm';
import { toast } from '../components/Toasts';
import { useWrite } from '../hooks/writes';
import { useWording } from '../i18n/wording';
import { randomKey } from '../lib/randomKey';

const changedFrom = (start, values) =>
  Object.fromEntries(differences(start, values, Object.keys(values)).map(({ field, to }) => [field, to]));

/**
 * A form's state and its saving. With a `record` it is an edit: only changed fields are sent, with the version
 * that it started from. If that is stale, the form moves on to the newer record and keeps what was typed.
 * `suggested` changes are filled in from the start.
 */
export function useSaving({ schema, values, suggested, record, request, check, ask, shownFields }) {
  const wording = useWording();
  const { t, problemText, errorText } = wording;
  const write = useWrite();
  const confirm = useConfirm();
  const [key] = useState(randomKey);
  const [start, setStart] = useState({ record, values });
  const [outcome, setOutcome] = useState({});

  // A field that cannot read what was typed holds `{ problem }` in place of a value.
  const wordIssue = (issue) => problemText(issue.input?.problem ?? problemOf(issue));
  const form = useForm({
    defaultValues: { ...values, ...suggested },
    resolver: zodResolver(schema, { error: wordIssue }),
  });
  const { isDirty, isSubmitting } = form.formState;

  const moveOn = useEffectEvent(() => {
    const typed = changedFrom(start.values, form.getValues());
    form.reset(values);
    form.reset({ ...values, ...typed }, { keepDefaultValues: true });
    setStart({ record, values });
    if (outcome.isStale) setOutcome({ overtaken: start.record });
  });
  const isBehind = record?.version > start.record?.version && !isSubmitting && !outcome.saved;
  useEffect(() => {
    if (isBehind && (outcome.isStale || !isDirty)) moveOn();
  }, [isBehind, outcome.isStale, isDirty]);

  function showRefusal(error, checked) {
    toast.refused(errorText(error), { isInForm: true });
    const isAtField = ({ field }) => shownFields.has(field) && get(form.getValues(), field) !== undefined;
    const details = error.details ?? [];
    details
      .filter(isAtField)
      .forEach(({ field, message }) => form.setError(field, { message }, { shouldFocus: true }));
    const elsewhere =
      details.length > 0
        ? details.filter((detail) => !isAtField(detail)).map(({ message }) => message)
        : [errorText(error)];
    setOutcome({ isStale: error.status === 409, refusals: elsewhere, checked });
  }

  const submit = (extra) =>
    form.handleSubmit(
      async (valid) => {
        const problems = check?.({ ...valid, ...extra }).filter(Boolean) ?? [];
        if (problems.length > 0) return showRefusal(describeRefusal({ problems }, wording), record);
        for (const question of [ask?.({ ...valid, ...extra })].flat())
          if (question && !(await confirm(question))) return;
        const body = record ? { ...changedFrom(start.values, valid), version: start.record.version } : valid;
        await write(request({ ...body, ...extra }, valid), key).then(
          (saved) => setOutcome({ saved }),
          showRefusal,
        );
      },
      () => toast.refused(t('form.checkFields'), { isInForm: true }),
    )();

  // What `check` found is about the record as it was then.
  const isOutdated = outcome.checked && outcome.checked !== record;
  return { form, submit, isDirty, isSubmitting, ...(!isOutdated && outcome) };
}
