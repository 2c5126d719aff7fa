/** The source of weather that someone typed. */
export const TYPED = 'manual';

/** The figures of a record's weather: the stored unit, and the limits of what can be true. */
export const WEATHER_FIGURES = {
  tempC: { unit: '°C', measure: 'temperature', min: -90, max: 70 },
  humidityPct: { unit: '%', min: 0, max: 100 },
  windMs: { unit: 'm/s', measure: 'speed', min: 0, max: 120 },
};

const NAMES = Object.keys(WEATHER_FIGURES);

/** Each figure from the sensors if they have it, else as typed. Null when there is none at all. */
export const mergeWeather = (sensed, typed) => {
  const has = (weather, name) => Number.isFinite(weather?.[name]);
  const anyTyped = NAMES.some((name) => has(typed, name) && !has(sensed, name));
  if (!sensed && !anyTyped) return null;
  const figure = (name) => [sensed, typed].find((weather) => has(weather, name))?.[name] ?? null;
  return {
    ...Object.fromEntries(NAMES.map((name) => [name, figure(name)])),
    source: [sensed?.source, anyTyped && TYPED].filter(Boolean).join(', '),
  };
};

/** A submitted record's weather after an edit: as it was, source and all, unless a figure changed. */
export const editedWeather = (stored, typed) =>
  NAMES.every((name) => (stored?.[name] ?? null) === (typed?.[name] ?? null))
    ? stored
    : mergeWeather(null, typed);
