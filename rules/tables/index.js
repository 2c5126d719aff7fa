import { assets, earlierShapes } from './assets.js';
import { tilePacks } from './imagery.js';
import { members, organisations } from './people.js';
import { rapidPoints, rapidSessions } from './rapid.js';
import { photos, recordEdits, records } from './records.js';
import { templates, templateVersions } from './templates.js';
import { dailyWeather, gddSettings, sensorReadings, sensors } from './weather.js';
import { equipment, timeEntries, workOrders } from './work.js';

/** Every synced table by name, each after the tables that it points into. */
export const TABLES = {
  organisations,
  members,
  assets,
  earlierShapes,
  tilePacks,
  templates,
  templateVersions,
  equipment,
  sensors,
  sensorReadings,
  dailyWeather,
  gddSettings,
  rapidSessions,
  rapidPoints,
  records,
  recordEdits,
  photos,
  workOrders,
  timeEntries,
};
