import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useLayoutEffect, useState } from 'react';
import { createFormControl, useForm } from 'react-hook-form';
import { z } from 'zod';
import { startFill } from '../../../rules/forms/fill.js';
import createAlbum from './album.js';
import { blankAnswers, nameOf } from './names.js';
import scrollTo from './scrollTo.js';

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
  const album = createAlbum(photos);
  const views = new Map();
  const changed = (path, answer) => {
    fill.set(path, answer);
    caller.onChange?.(path);
  };

  return {
    fields,
    fill,
    album,
    formControl,
    control,
    views,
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
        () => scrollTo(caller.scrollRef, views.get(errors()[0].path)),
      )();
      return valid;
    },
  };
};

/**
 * The state of one filling of a form, for FormFields. react-hook-form holds what was typed, and the
 * engine what follows from it; neither renders the caller again. `fields`, `values` and `photos` are
 * read once. `onChange(path)` is called after each answer.
 */
const useAnswers = ({ scrollRef, onChange, ...start }) => {
  const [form] = useState(() => createForm(start));
  useLayoutEffect(() => form.follow({ scrollRef, onChange }));
  useForm({ formControl: form.formControl });

  const { areaHa, capturedAt, utcOffsetMin } = start.record ?? {};
  useEffect(() => {
    form.fill.setRecord({ areaHa, capturedAt, utcOffsetMin });
  }, [form, areaHa, capturedAt, utcOffsetMin]);
  return form;
};

export default useAnswers;
