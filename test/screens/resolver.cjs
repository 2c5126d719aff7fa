const reanimatedResolver = require('react-native-reanimated/jest/resolver.js');

// A phone's axios sends through XMLHttpRequest, which Node lacks; its Node build reaches the real server.
module.exports = (request, options) =>
  request === 'axios' ? require.resolve('axios') : reanimatedResolver(request, options);
