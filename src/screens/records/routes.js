import FormFillScreen from './fill/FormFillScreen.js';
import RecordDetailScreen from './RecordDetailScreen.js';
import RecordsScreen from './RecordsScreen.js';

export default {
  homes: { Records: RecordsScreen },
  details: { RecordList: RecordsScreen, RecordDetail: RecordDetailScreen },
  flows: { FormFill: FormFillScreen },
};
