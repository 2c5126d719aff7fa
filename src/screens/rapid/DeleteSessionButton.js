import { useNavigation } from '@react-navigation/native';
import { TABLES } from '../../../rules/tables/index.js';
import Button from '../../components/Button.js';
import { useMe } from '../../hooks/useMembers.js';
import useRemoval from '../../hooks/useRemoval.js';
import { t } from '../../i18n/i18n.js';

/** Deletes a session that was started by mistake, with its planned points, and offers Undo. */
const DeleteSessionButton = ({ session }) => {
  const navigation = useNavigation();
  const remove = useRemoval('rapidSessions');
  if (!TABLES.rapidSessions.canWrite(useMe(), session)) return null;
  const onPress = async () => (await remove(session.id)) && navigation.goBack();
  return <Button kind='text' icon='delete-outline' label={t('rapid_delete')} onPress={onPress} />;
};

export default DeleteSessionButton;
