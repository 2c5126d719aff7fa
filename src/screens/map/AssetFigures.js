import { useMemo } from 'react';
import { buildTree, levelTotals } from '../../../rules/assetTree.js';
import { perimeterM } from '../../../rules/geometry/measure.js';
import Card from '../../components/Card.js';
import Detail from '../../components/Detail.js';
import Text from '../../components/Text.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { formatArea, formatLength } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import LevelTotals from './LevelTotals.js';

/** An asset's level, type and measurements, and the totals of the assets `below` it. */
const AssetFigures = ({ asset: { level, featureType, geometry, areaHa, lengthM }, below }) => {
  const unitSystem = useUnitSystem();
  const perimeter = useMemo(() => (areaHa ? perimeterM(geometry) : null), [areaHa, geometry]);
  const totals = useMemo(() => levelTotals(buildTree(below ?? [])), [below]);
  const [lon, lat] = geometry?.type === 'Point' ? geometry.coordinates : [];
  const figures = {
    asset_level: t(`level_${level}`),
    asset_type: level === 'feature' && featureType && t(`type_${featureType}`),
    asset_area: formatArea(areaHa, unitSystem),
    asset_perimeter: formatLength(perimeter, unitSystem),
    asset_length: formatLength(lengthM, unitSystem),
    asset_position: lon !== undefined && `${lat.toFixed(6)}, ${lon.toFixed(6)}`,
  };
  return (
    <Card>
      {Object.entries(figures).map(
        ([key, value]) =>
          Boolean(value) && <Detail key={key} inline label={t(key)} value={value} />,
      )}
      {!geometry && ['field', 'zone', 'feature'].includes(level) && (
        <Text variant='small'>{t('asset_no_shape')}</Text>
      )}
      <LevelTotals totals={totals} />
    </Card>
  );
};

export default AssetFigures;
