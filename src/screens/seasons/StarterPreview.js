import { startingAnswers } from '../../../rules/forms/defaults.js';
import Button from '../../components/Button.js';
import FormFields from '../../components/fields/FormFields.js';
import useAnswers from '../../components/fields/useAnswers.js';
import Sheet from '../../components/Sheet.js';
import Text from '../../components/Text.js';
import useFillContext from '../../hooks/useFillContext.js';
import { t } from '../../i18n/i18n.js';

/** A starter to try out before it is added. Nothing typed here is kept. */
const StarterPreview = ({ starter: { name, fields }, onAdd, onClose }) => {
  const context = useFillContext();
  const form = useAnswers({ fields, values: startingAnswers(fields, context()), record: {} });
  const add = () => {
    onAdd();
    onClose();
  };
  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={onAdd && <Button label={t('starter_add')} onPress={add} />}
    >
      <Text variant='small' color='muted'>
        {t('starter_try')}
      </Text>
      <FormFields form={form} />
    </Sheet>
  );
};

export default StarterPreview;
