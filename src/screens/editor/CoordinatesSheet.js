import { useState } from 'react';
import { parsePositions } from '../../../rules/edits/coordinates.js';
import { addPoint, movePoint, selectedPosition } from '../../../rules/edits/outline.js';
import { activeOutline, editOutline } from '../../../rules/edits/steps.js';
import { distanceM } from '../../../rules/geometry/measure.js';
import Button from '../../components/Button.js';
import Sheet from '../../components/Sheet.js';
import TextField from '../../components/TextField.js';
import { describeProblem, t } from '../../i18n/i18n.js';
import { formatPosition } from './wording.js';

// A missing minus or swapped figures put a point much further off than this.
const FAR_M = 50_000;

const read = (text) => {
  try {
    return { positions: parsePositions(text) };
  } catch (error) {
    return { error };
  }
};

/** Takes typed or pasted places, one per line, and shows how it read them. `text` outlives the sheet. */
const CoordinatesSheet = ({ editor, text, onText, onPlaced, onClose }) => {
  const [tried, setTried] = useState(false);
  const outline = activeOutline(editor.step);
  const single = outline.kind === 'point';
  const { positions, error } = read(text);
  const known = (!single && outline.paths[0].points[0]) || positions?.[0];
  const isFar = positions?.some((position) => distanceM(known, position) > FAR_M);
  const understood =
    positions &&
    t('editor_read_as', { count: positions.length, position: formatPosition(positions[0]) });

  const submit = (change) => () => {
    setTried(true);
    if (!positions) return;
    editor.edit((step) => editOutline(step, change));
    onText('');
    onClose();
    onPlaced(positions);
  };
  const add = submit((current) => positions.reduce(addPoint, current));
  const move = submit((current) => movePoint(current, current.selected, positions[0]));
  const canMove = !single && selectedPosition(outline) && positions?.length === 1;

  return (
    <Sheet
      title={t('editor_do_type')}
      onClose={onClose}
      footer={
        <>
          {canMove && <Button kind='outline' label={t('editor_move_selected')} onPress={move} />}
          <Button label={t('editor_place')} onPress={add} />
        </>
      }
    >
      <TextField
        autoFocus
        multiline={!single}
        autoCorrect={false}
        autoCapitalize='characters'
        keyboardType='numbers-and-punctuation'
        label={t('editor_coordinates')}
        placeholder='42.0308, -93.6319'
        value={text}
        onChange={(typed) => {
          setTried(false);
          onText(typed);
        }}
        onSubmitEditing={single ? add : undefined}
        error={tried && error && describeProblem(error)}
        warning={isFar && `${understood} ${t('editor_far_away')}`}
        hint={understood || t(single ? 'editor_coordinates_one' : 'editor_coordinates_many')}
      />
    </Sheet>
  );
};

export default CoordinatesSheet;
