import RapidSessionScreen from '../rapid/RapidSessionScreen.js';
import RapidSessionsScreen from '../rapid/RapidSessionsScreen.js';
import RapidStartScreen from '../rapid/RapidStartScreen.js';
import SeasonDetailScreen from './SeasonDetailScreen.js';
import StarterGalleryScreen from './StarterGalleryScreen.js';
import TraceResultScreen from './TraceResultScreen.js';
import TraceScreen from './TraceScreen.js';

export default {
  flows: { RapidSession: RapidSessionScreen },
  details: {
    RapidSessions: RapidSessionsScreen,
    RapidStart: RapidStartScreen,
    SeasonDetail: SeasonDetailScreen,
    StarterGallery: StarterGalleryScreen,
    Trace: TraceScreen,
    TraceResult: TraceResultScreen,
  },
};
