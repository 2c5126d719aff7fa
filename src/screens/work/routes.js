import DashboardScreen from '../dashboard/DashboardScreen.js';
import EquipmentScreen from '../equipment/EquipmentScreen.js';
import ExportScreen from '../export/ExportScreen.js';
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
    Dashboard: DashboardScreen,
    Export: ExportScreen,
  },
  flows: { WorkOrderEdit: WorkOrderEditScreen, TableImport: TableImportScreen },
};
