import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import Toasts from './src/components/Toasts.js';
import createQueryClient from './src/hooks/queryClient.js';
import Root from './src/navigation/Root.js';
import createStore from './src/redux/store.js';

const App = () => {
  const [{ store, persistor }] = useState(createStore);
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle='dark-content' />
        <Provider store={store}>
          <PersistGate persistor={persistor}>
            <QueryClientProvider client={queryClient}>
              <Root />
            </QueryClientProvider>
          </PersistGate>
        </Provider>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
