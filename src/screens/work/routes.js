import EquipmentScreen from '../equipment/EquipmentScreen.js';
import SensorDetailScreen from '../sensors/SensorDetailScreen.js';
import SensorsScreen from '../sensors/SensorsScreen.js';
import GddSettingsScreen from '../weather/GddSettingsScreen.js';
import TableImportScreen from '../weather/TableImportScreen.js';
import WeatherScreen from '../weather/WeatherScreen.js';
import WorkOrderDetailScreen from './WorkOrderDetailScreen.js';
import WorkOrderEditScreen from './WorkOrderEditScreen.js';
import WorkScreen from './WorkScreen.js';

export default {
  homes: { Work: WorkScreen },
  details: {
    WorkOrderDetail: WorkOrderDetailScreen,
    Equipment: EquipmentScreen,
    Sensors: SensorsScreen,
    SensorDetail: SensorDetailScreen,
    Weather: WeatherScreen,
    GddSettings: GddSettingsScreen,
  },
  flows: { WorkOrderEdit: WorkOrderEditScreen, TableImport: TableImportScreen },
};
