import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/Banner.js';
import { useLocalQuery } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { listShapeDrafts, SHAPE_DRAFTS } from '../../models/shapeDrafts.js';

/** Offers the latest unfinished shape on this device, if there is one. */
const ResumeShapeBanner = ({ style }) => {
  const navigation = useNavigation();
  const [draft] = useLocalQuery(['shapeDrafts'], [SHAPE_DRAFTS], listShapeDrafts).data ?? [];
  if (!draft) return null;
  const onPress = () => navigation.navigate('ShapeEditor', { draftId: draft.id });
  return (
    <Banner
      icon='pencil-ruler'
      message={t(draft.name ? 'editor_unfinished_named' : 'editor_unfinished', draft)}
      action={{ label: t('editor_do_resume'), onPress }}
      style={style}
    />
  );
};

export default ResumeShapeBanner;
