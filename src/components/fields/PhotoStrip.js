import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ownerWrites } from '../../../rules/tables/records.js';
import { useMe } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import Button from '../Button.js';
import Sheet from '../Sheet.js';
import Touchable from '../Touchable.js';
import Photo from './Photo.js';

/** Thumbnails that open at full size. With `onRemove`, a photo can be removed from there. */
const PhotoStrip = ({ label, photos, onRemove }) => {
  const me = useMe();
  const [open, setOpen] = useState(null);
  const titleOf = (photo) => t('photo_numbered', { label, number: photos.indexOf(photo) + 1 });
  const removable = open && onRemove && ownerWrites(me, { authorId: me.id, ...open });
  const remove = () => {
    setOpen(null);
    onRemove(open.id);
  };
  return (
    <View style={styles.strip}>
      {photos.map((photo) => (
        <Touchable
          key={photo.id}
          aria-label={titleOf(photo)}
          style={styles.thumbnail}
          onPress={() => setOpen(photo)}
        >
          <Photo hash={photo.hash} label={titleOf(photo)} />
        </Touchable>
      ))}
      {open && (
        <Sheet
          tall
          title={titleOf(open)}
          onClose={() => setOpen(null)}
          footer={
            removable && (
              <Button
                kind='outline'
                icon='delete-outline'
                label={t('photo_remove')}
                onPress={remove}
              />
            )
          }
        >
          <Photo whole hash={open.hash} label={titleOf(open)} />
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  thumbnail: { width: 92, height: 92, overflow: 'hidden', borderRadius: theme.radius },
});

export default PhotoStrip;
