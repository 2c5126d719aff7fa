import { describeProblem, t } from '../i18n/i18n.js';
import askQuestion from '../platform/question.js';
import { showToast } from './Toasts.js';

/** Confirms a finished step for a moment. `action` is an optional `{ label, onPress }`, such as Undo. */
export const showNotice = (message, action) =>
  showToast({
    type: 'success',
    text1: message,
    props: { action },
    visibilityTime: action ? 6000 : 2500,
  });

/** Tells the user why something failed. */
export const showProblem = (error) =>
  showToast({ type: 'error', text1: describeProblem(error), visibilityTime: 7000 });

/** Asks `{ title, message, action }` and resolves to whether the user chose the action. */
export const confirm = (question) =>
  askQuestion({ cancel: t('cancel'), destructive: true, ...question });

/** Asks whether unsaved typing may be thrown away. */
export const confirmDiscard = () =>
  confirm({
    title: t('leave_title'),
    message: t('leave_message'),
    action: t('discard'),
    cancel: t('keep_editing'),
  });
