import SeasonDetailScreen from './SeasonDetailScreen.js';
import StarterGalleryScreen from './StarterGalleryScreen.js';
import TraceResultScreen from './TraceResultScreen.js';
import TraceScreen from './TraceScreen.js';

export default {
  details: {
    SeasonDetail: SeasonDetailScreen,
    StarterGallery: StarterGalleryScreen,
    Trace: TraceScreen,
    TraceResult: TraceResultScreen,
  },
};
