import { useState } from 'react';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { describeProblem, t } from '../../i18n/i18n.js';
import { choosePhotos, takePhoto } from '../../platform/camera.js';
import { keepPhoto } from '../../services/photos.js';
import Banner from '../Banner.js';
import Button from '../Button.js';
import ButtonRow from '../ButtonRow.js';
import ButtonsField from './ButtonsField.js';
import PhotoStrip from './PhotoStrip.js';

/** Photos from the camera or gallery. The value is their ids, and `album` holds the rest. */
const PhotoField = ({ album, value, onChange, ...frame }) => {
  const workspace = useWorkspace();
  const [storing, setStoring] = useState(null);
  const [problem, setProblem] = useState(null);
  const ids = value ?? [];

  const store = async (pictures) => {
    const all = [...ids];
    for (const picture of pictures) {
      try {
        const photo = await keepPhoto(workspace, await picture());
        album.add(photo);
        all.push(photo.id);
        onChange([...all]);
      } catch (error) {
        setProblem(error);
      }
    }
  };
  const add = async (pick) => {
    setProblem(null);
    album.beforePick();
    const pictures = await pick().catch(setProblem);
    setStoring(() => pick);
    await album.track(store(pictures ?? []));
    setStoring(null);
  };
  const remove = (id) => onChange(ids.filter((other) => other !== id));
  const source = (pick, icon, label) => (
    <Button
      kind='quiet'
      {...{ icon, label }}
      busy={storing === pick}
      disabled={Boolean(storing)}
      onPress={() => add(pick)}
    />
  );

  return (
    <ButtonsField {...frame}>
      {ids.length > 0 && (
        <PhotoStrip
          label={frame.label}
          photos={ids.map(album.get).filter(Boolean)}
          onRemove={storing ? undefined : remove}
        />
      )}
      {problem && <Banner tone='warning' message={describeProblem(problem)} />}
      <ButtonRow>
        {source(takePhoto, 'camera-outline', t('photo_take'))}
        {source(choosePhotos, 'image-outline', t('photo_choose'))}
      </ButtonRow>
    </ButtonsField>
  );
};

export default PhotoField;
