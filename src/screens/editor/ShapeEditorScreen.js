import Loading from '../../components/Loading.js';
import { useLocalQuery } from '../../hooks/useWorkspace.js';
import { openShape } from '../../services/shapeEditing.js';
import ShapeEditor from './ShapeEditor.js';

/** Draws or edits one shape. It is read once: later changes to the database leave the work alone. */
const ShapeEditorScreen = ({ route: { key, params = {} } }) => {
  const read = (db) => openShape(db, params);
  const { data } = useLocalQuery(['openShape', key], [], read, { gcTime: 0 });
  return data ? <ShapeEditor start={data} /> : <Loading />;
};

export default ShapeEditorScreen;
