import { StyleSheet, View } from 'react-native';
import { countPoints, geometryOf, selectedEdgesM } from '../../../rules/edits/outline.js';
import { activeOutline } from '../../../rules/edits/steps.js';
import { measure, perimeterM } from '../../../rules/geometry/measure.js';
import Text from '../../components/Text.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { formatArea, formatLength, formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { formatPosition } from './wording.js';

const areaOf = (shapes) => shapes.reduce((sum, { geometry }) => sum + measure(geometry).areaHa, 0);

const linesOf = (step, pieces, unitSystem) => {
  const area = (...shapes) => formatArea(areaOf(shapes), unitSystem);
  const length = (metres) => formatLength(metres, unitSystem);
  const { tool, layout, merged } = step;
  const outline = activeOutline(step);
  const geometry = geometryOf(outline);
  const edges = selectedEdgesM(outline).map(length);
  const lastLine = edges.length
    ? t('editor_edges', { count: edges.length, lengths: edges.join(' · ') })
    : t('editor_points', { count: countPoints(outline) });

  if (tool === 'merge')
    return [area({ geometry }, ...merged), t('editor_shapes', { count: merged.length + 1 })];
  if (tool === 'split' && pieces.length) {
    const areas = pieces.map((piece) => `${piece.label} ${area(piece)}`);
    return [
      t('editor_pieces', { count: pieces.length }),
      areas[0],
      areas.length > 2 ? `${areas[1]} …` : areas[1],
    ];
  }
  if (tool === 'pivot') {
    const [from, to] = [layout.bearing, layout.endBearing].map((degrees) =>
      formatNumber(degrees, 1),
    );
    const sweep = layout.sector ? t('editor_sector', { from, to }) : t('editor_full_circle');
    return [area(...pieces), t('editor_radius', { length: length(layout.radiusM) }), sweep];
  }
  if (tool === 'plots') {
    const size = `${length(layout.widthM)} × ${length(layout.lengthM)}`;
    return [
      t('editor_plots', { count: layout.rows * layout.columns }),
      size,
      t('editor_grid', layout),
    ];
  }
  if (outline.kind === 'point')
    return [t('editor_kind_point'), geometry && formatPosition(outline.paths[0].points[0])];
  if (outline.kind === 'line') return [length(perimeterM(geometry)), t('editor_length'), lastLine];
  const perimeter = t('editor_perimeter', { length: length(perimeterM(geometry)) });
  return [area({ geometry }), perimeter, lastLine];
};

/** The live figures of a step, in three lines. A shape with a `fault` has no true area. */
const Readout = ({ step, pieces, fault }) => {
  const [figure, ...notes] = linesOf(step, pieces, useUnitSystem());
  return (
    <View role='group' aria-label={t('editor_figures')} style={styles.readout}>
      <Text variant='title'>{fault ? '–' : figure}</Text>
      {[0, 1].map((line) => (
        <Text key={line} variant='small' color='muted' numberOfLines={2}>
          {notes[line] || '\u00a0'}
        </Text>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ readout: { flex: 1 } });

export default Readout;
