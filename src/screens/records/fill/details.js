// The part of Form Fill that every form has. It holds figures in the units that the user sees.
import { z } from 'zod';
import { withoutNoise } from '../../../../rules/forms/quantities.js';
import { WEATHER_FIGURES } from '../../../../rules/records/weather.js';
import { convert, SYSTEM_UNITS } from '../../../../rules/units.js';

const eachFigure = (make) =>
  Object.fromEntries(
    Object.entries(WEATHER_FIGURES).map(([name, figure]) => [name, make(name, figure)]),
  );

const converted = (value, from, to) =>
  Number.isFinite(value) ? withoutNoise(convert(value, from, to)) : null;

/** The unit in which a weather figure is typed. */
export const typedUnit = ({ unit, measure }, unitSystem) =>
  SYSTEM_UNITS[unitSystem][measure] ?? unit;

const shownWeather = (weather, unitSystem) =>
  eachFigure((name, figure) => {
    const value = converted(weather?.[name], figure.unit, typedUnit(figure, unitSystem));
    return value === null ? null : Number(value.toFixed(2));
  });

/** The hectares of a typed area; null for a blank. */
export const hectaresOf = (area, unitSystem) =>
  converted(area, SYSTEM_UNITS[unitSystem].area, 'ha');

/** The details of a record's input. */
export const detailsOf = (input, unitSystem) => {
  const { assetId, lat = null, lon, accuracyM } = input;
  const places = input.batch ?? (assetId ? [{ assetId }] : []);
  const areaOf = ({ areaHa }) => converted(areaHa, 'ha', SYSTEM_UNITS[unitSystem].area);
  return {
    assetIds: places.map((place) => place.assetId),
    areas: Object.fromEntries(places.map((place) => [place.assetId, areaOf(place)])),
    capturedAt: input.capturedAt,
    position: lat === null ? null : { lat, lon, accuracyM },
    weather: shownWeather(input.weather, unitSystem),
    notes: input.notes ?? '',
    photoIds: input.photoIds ?? [],
  };
};

/** The details as input for the record services. A figure left as `first` had it is not rounded. */
export const inputOf = ({ assetIds, areas, position, weather, ...rest }, first, unitSystem) => {
  const untouched = shownWeather(first.weather, unitSystem);
  const placeOf = (assetId) => ({ assetId, areaHa: hectaresOf(areas[assetId], unitSystem) });
  return {
    ...rest,
    assetId: assetIds[0] ?? null,
    batch: assetIds.length > 1 ? assetIds.map(placeOf) : null,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    accuracyM: position?.accuracyM ?? null,
    weather: eachFigure((name, figure) =>
      weather[name] === untouched[name]
        ? (first.weather?.[name] ?? null)
        : converted(weather[name], typedUnit(figure, unitSystem), figure.unit),
    ),
  };
};

/** What the details must satisfy on Submit. Messages are text keys. */
export const detailsSchema = (unitSystem, assetRequired) => {
  const figureSchema = (name, figure) => {
    const limit = (value) => converted(value, figure.unit, typedUnit(figure, unitSystem));
    return z
      .number('fill_invalid_weather')
      .min(limit(figure.min))
      .max(limit(figure.max))
      .nullable();
  };
  return z.object({
    assetIds: z.array(z.string()).min(assetRequired ? 1 : 0, 'fill_asset_needed'),
    areas: z.record(z.string(), z.number('fill_invalid_area').positive().nullish()),
    weather: z.object(eachFigure(figureSchema)),
  });
};
