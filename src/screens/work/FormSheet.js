import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import { confirmDiscard, showNotice } from '../../components/notices.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import Sheet from '../../components/Sheet.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';

/**
 * A short form in a sheet. `children(form)` renders its inputs, `save(workspace, input)` stores what
 * `schema` gives, and `onDelete`, if given, resolves to whether the row was deleted.
 */
const FormSheet = ({ title, schema, values, save, onDelete, onClose, children }) => {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: values });
  const { isDirty } = form.formState;
  const saving = useAction(save, {
    meta: { shownInPlace: true },
    onSuccess: () => {
      onClose();
      showNotice(t('saved'));
    },
  });
  return (
    <Sheet
      title={title}
      onClose={async () => (!isDirty || (await confirmDiscard())) && onClose()}
      footer={
        <ButtonRow>
          {onDelete && (
            <Button
              kind='outline'
              label={t('delete')}
              onPress={async () => (await onDelete()) && onClose()}
            />
          )}
          <Button
            label={t('save')}
            busy={saving.isPending}
            onPress={form.handleSubmit((input) => saving.mutate(input))}
          />
        </ButtonRow>
      }
    >
      {children(form)}
      <ProblemBanner error={saving.error} />
    </Sheet>
  );
};

export default FormSheet;
