import { useNavigation } from '@react-navigation/native';
import confirmHarvest from '../../../components/confirmHarvest.js';
import scrollTo from '../../../components/fields/scrollTo.js';
import { showNotice } from '../../../components/notices.js';
import { useAction } from '../../../hooks/useWorkspace.js';
import { t } from '../../../i18n/i18n.js';
import { keepEdit } from '../../../services/recordForms.js';
import { previewRecords, saveDraft, submitRecords } from '../../../services/records.js';
import useDeleteRecord from '../useDeleteRecord.js';

/** The ways out of Form Fill, as mutations. `views` are refs to the `scroll`, `top` and `foot`. */
const useFillActions = ({ opened, form, views, onSubmitted }) => {
  const navigation = useNavigation();
  const { answers, details, autosave, read } = form;
  const { editing, input } = opened;
  const remove = useDeleteRecord();
  const leave = (message) => {
    if (message) showNotice(message);
    navigation.goBack();
  };

  const isValid = async () => {
    const answersValid = await answers.check();
    let errors = null;
    await details.handleSubmit(
      () => {},
      (found) => {
        errors = found;
      },
    )();
    if (errors?.assetIds || errors?.areas) scrollTo(views.scroll, views.top.current);
    else if (errors && answersValid) scrollTo(views.scroll, views.foot.current);
    return answersValid && !errors;
  };

  const submit = useAction(async (workspace) => {
    if (!(await isValid())) return;
    if (!(await confirmHarvest(workspace, await previewRecords(workspace, read())))) return;
    const records = await autosave.finish(() => submitRecords(workspace, read()));
    if (editing) leave(t('saved'));
    else onSubmitted(records);
  });
  const save = useAction(async (workspace) => {
    await answers.album.settled();
    await autosave.finish(() => saveDraft(workspace, read()));
    leave(t('fill_draft_saved'));
  });
  const discard = useAction(async (workspace) => {
    await autosave.finish(() =>
      editing ? keepEdit(workspace, input.id) : remove(input.id, t('fill_draft_discarded')),
    );
    leave();
  });
  return { submit, save, discard };
};

export default useFillActions;
