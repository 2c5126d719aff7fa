import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import { t } from '../../i18n/i18n.js';

/** The two ways to fill a station or a sensor (`target`): from a file, or by typing. */
const EntryButtons = ({ target, ...typing }) => {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        kind='outline'
        label={t('table_import')}
        onPress={() => navigation.navigate('TableImport', target)}
      />
      <Button {...typing} />
    </ButtonRow>
  );
};

export default EntryButtons;
