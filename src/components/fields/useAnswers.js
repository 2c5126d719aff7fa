import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useLayoutEffect, useState } from 'react';
import { createFormControl, useForm } from 'react-hook-form';
import { z } from 'zod';
import { startFill } from '../../../rules/forms/fill.js';
import createAlbum from './album.js';
import { blankAnswers, nameOf } from './names.js';
import createPlaces from './places.js';

const copyOf = (values) => JSON.parse(JSON.stringify(values));

const createForm = ({ fields, values = {}, record, photos }) => {
  let caller = {};
  const fill = startFill(fields, blankAnswers(fields, values), record);
  const errors = () => fill.violations().filter(({ warn }) => !warn);
  const schema = z.any().superRefine((typed, context) =>
    errors().forEach(({ path, code }) =>
      context.addIssue({
        code: 'custom',
        path: ['violations', path.replaceAll('.', '_')],
        message: code,
      }),
    ),
  );
  // After a first Submit each field follows the engine, so the whole form is never checked again.
  const { formControl, control, getValues, setValue, handleSubmit } = createFormControl({
    defaultValues: { answers: blankAnswers(fields, values) },
    resolver: zodResolver(schema),
    reValidateMode: 'onSubmit',
    shouldFocusError: false,
  });
  const album = createAlbum(photos, () => caller.onPause?.());
  const places = createPlaces(() => caller.scrollRef);
  const watchers = new Set();
  const tell = () => watchers.forEach((watcher) => watcher());
  const changed = (path, answer) => {
    fill.set(path, answer);
    tell();
    caller.onChange?.(path);
  };

  return {
    fields,
    fill,
    album,
    formControl,
    control,
    places,
    /** Calls back after any answer or result may have changed. Returns a function that stops it. */
    watch: (watcher) => {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
    setRecord: (latest) => {
      fill.setRecord(latest);
      tell();
    },
    follow: (latest) => {
      caller = latest;
    },
    /** Tells the engine of an answer that its own control has taken. */
    changed,
    /** Tells the engine that a group has gained or lost a row. */
    rowsChanged: (key) => changed(key, copyOf(getValues(nameOf(key)))),
    /** Enters an answer from outside its control. */
    enter: (path, answer) => {
      setValue(nameOf(path), answer);
      changed(path, answer);
    },
    /** Offers an answer that the user did not give, and so does not report as a change. */
    propose: (path, answer) => {
      setValue(nameOf(path), answer);
      fill.set(path, answer);
      tell();
    },
    /** The answers as typed, and the photos that the form has seen. */
    read: () => ({ values: copyOf(getValues('answers')), photos: album.all() }),
    /** Resolves to whether the form may be submitted. If not, shows why, at the first error. */
    check: async () => {
      await album.settled();
      let valid = false;
      await handleSubmit(
        () => {
          valid = true;
        },
        () => places.show(errors()[0].path),
      )();
      return valid;
    },
  };
};

/**
 * The state of one filling of a form, for FormFields. react-hook-form holds what was typed, and the
 * engine what follows from it; neither renders the caller again. `fields`, `values` and `photos` are
 * read once. `onChange(path)` is called after each answer, and `onPause()` before the camera opens.
 */
const useAnswers = ({ scrollRef, onChange, onPause, ...start }) => {
  const [form] = useState(() => createForm(start));
  useLayoutEffect(() => form.follow({ scrollRef, onChange, onPause }));
  useForm({ formControl: form.formControl });

  const { areaHa, capturedAt, utcOffsetMin } = start.record ?? {};
  useEffect(() => {
    form.setRecord({ areaHa, capturedAt, utcOffsetMin });
  }, [form, areaHa, capturedAt, utcOffsetMin]);
  return form;
};

export default useAnswers;
