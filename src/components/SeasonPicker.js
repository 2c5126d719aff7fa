import { yearId } from '../models/seasons.js';
import { useHarvestYears, useSeasons } from '../hooks/useSeasons.js';
import { t } from '../i18n/i18n.js';
import { seasonDates, seasonTitle } from '../i18n/seasons.js';
import SelectField from './SelectField.js';

/** Picks a harvest year or, given an `assetId`, one of that field's own seasons. */
const SeasonPicker = ({ assetId, value, onChange, placeholder, label = t('season') }) => {
  const chosenField = value?.startsWith(yearId('')) ? null : value?.split(':')[0];
  // A season stays on show when the filter's asset changes, so that it can be seen and cleared.
  const seasons = [...(useSeasons(assetId) ?? []), ...(useSeasons(chosenField) ?? [])];
  const options = [
    ...[...new Map(seasons.map((season) => [season.id, season])).values()].map((season) => ({
      value: season.id,
      label: seasonTitle(season),
      detail: seasonDates(season),
    })),
    ...(useHarvestYears() ?? []).map((year) => ({
      value: yearId(year),
      label: t('season_year', { year }),
    })),
  ];
  return (
    <SelectField
      clearable
      {...{ label, placeholder, options, value, onChange }}
      emptyMessage={t('season_none')}
    />
  );
};

export default SeasonPicker;
