import ImportReportScreen from './ImportReportScreen.js';
import ImportScreen from './ImportScreen.js';

export default { flows: { ImportShapes: ImportScreen, ImportReport: ImportReportScreen } };
