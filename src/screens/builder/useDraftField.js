import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { withSettings } from '../../../rules/forms/building/edits.js';
import { useDraft } from './useDraft.js';

/**
 * The field that a page edits, with `set(settings)` and `type(name)`, a setter whose keystrokes
 * undo together. If an undo takes the field away, the pages close.
 */
const useDraftField = (key) => {
  const { fieldOf, editField, setEditedKey } = useDraft();
  const navigation = useNavigation();
  const field = fieldOf(key);
  const gone = !field;
  useEffect(() => {
    if (gone && navigation.isFocused()) navigation.popToTop();
  }, [gone, navigation]);
  useEffect(() => setEditedKey(key), [key, setEditedKey]);
  const set = (settings, tag) => editField(key, (now) => withSettings(now, settings), tag);
  return { field, set, type: (name) => (value) => set({ [name]: value }, `${key}.${name}`) };
};

export default useDraftField;
